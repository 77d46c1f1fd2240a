import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Finds a control that the user can reach: an open modal covers all the others. */
export function getControl(name: string | RegExp, role = 'button') {
  const modal = screen.UNSAFE_queryByType(Modal);
  return (modal ? within(modal) : screen).getByRole(role, { name });
}

/** Replaces each no-break space with a space, as Testing Library's own text queries do. */
export function getTextContent(element) {
  return typeof element === 'string'
    ? element.replaceAll('\u00a0', ' ')
    : element.children.map(getTextContent).join('');
}

/** Returns the displayed texts that match `pattern`, from top to bottom. */
export function listTexts(pattern: RegExp, scope = screen) {
  return scope.queryAllByText(pattern).map(getTextContent);
}

export function getSection(title: string) {
  return within(screen.getByLabelText(title));
}

export function getCardFront() {
  return getTextContent(screen.getByTestId('card-front'));
}

/** Returns the mode and position of the session, as in "Learning, 2 of 8". */
export function getSessionPosition() {
  return screen.getByRole('progressbar').props['aria-label'];
}

/** Returns the labels of an unanswered question's options, as in "A: Third". */
export function listOptionLabels() {
  return screen.getAllByLabelText(/^[A-D]: /).map(option => option.props.accessibilityLabel);
}
