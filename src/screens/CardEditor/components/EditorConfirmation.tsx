import { AppText } from '../../../components/atoms/AppText';
import { Dialog } from '../../../components/organisms/Dialog';

const CONFIRMATIONS = {
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed on this card has not been saved.',
    label: 'Discard',
  },
  delete: {
    title: 'Delete this card?',
    message: "Its comment, image and progress go with it. This can't be undone.",
    label: 'Delete card',
  },
  restore: {
    title: 'Restore the original text?',
    message:
      'Your wording of the front and back is removed. The comment, image, flags and progress stay.',
    label: 'Restore',
  },
};

export type ConfirmationKind = keyof typeof CONFIRMATIONS;

interface EditorConfirmationProps {
  kind: ConfirmationKind;
  onConfirm: () => void;
  onClose: () => void;
}

export function EditorConfirmation({ kind, onConfirm, onClose }: EditorConfirmationProps) {
  const { title, message, label } = CONFIRMATIONS[kind];

  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose} confirmAction={{ label, onPress: confirmAndClose }}>
      <AppText>{message}</AppText>
    </Dialog>
  );
}
