import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { LinkRow } from '../../../components/molecules/LinkRow';
import { Dialog } from '../../../components/organisms/Dialog';
import { useAppDispatch } from '../../../store/hooks';
import { resetProgress } from '../../../store/thunks/progress';

export function ResetRow() {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReset(): Promise<void> {
    const { isSaved } = await dispatch(resetProgress());
    if (isSaved) {
      setIsConfirming(false);
    }
  }

  return (
    <>
      <LinkRow
        appearance={{ icon: 'rotateCcw', tint: 'red' }}
        title="Reset progress"
        caption="Clear your mastery, tests and streak"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Reset your progress?"
          onClose={() => setIsConfirming(false)}
          confirmAction={{ label: 'Reset', onPress: confirmReset }}
        >
          <AppText>
            This clears your ratings, mastery, tests, study days and streak, and the session you
            could resume. It can't be undone.
          </AppText>
          <AppText>
            Your own cards, comments, edits, images, flags, favourites and settings are kept.
          </AppText>
        </Dialog>
      )}
    </>
  );
}
