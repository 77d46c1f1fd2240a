import type { PropsWithChildren } from 'react';
import { FooterBar, FooterButton } from '../../../components/templates/FooterBar';
import { useAppDispatch } from '../../../store/hooks';
import { moveToPosition } from '../../../store/thunks/studyCards';

/** "Previous" and "Next" on either side of the mode's main button. */
export function BrowseFooter({ position, children }: PropsWithChildren<{ position: number }>) {
  const dispatch = useAppDispatch();
  return (
    <FooterBar>
      <FooterButton
        isNarrow
        label="Previous"
        variant="secondary"
        disabled={position === 0}
        onPress={() => dispatch(moveToPosition(position - 1))}
      />
      {children}
      <FooterButton
        isNarrow
        label="Next"
        variant="secondary"
        onPress={() => dispatch(moveToPosition(position + 1))}
      />
    </FooterBar>
  );
}
