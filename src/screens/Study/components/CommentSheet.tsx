import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { Note } from '../../../components/molecules/Note';
import { TextField } from '../../../components/molecules/TextField';
import { BottomSheet } from '../../../components/organisms/BottomSheet';
import type { Card } from '../../../domain/card';
import { validateTextField } from '../../../domain/cardValidation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveComment, selectIsSavingComment } from '../../../store/thunks/cardActions';
import { layout } from '../../../theme';

interface CommentSheetProps {
  card: Card;
  onClose: () => void;
}

export function CommentSheet({ card, onClose }: CommentSheetProps) {
  const dispatch = useAppDispatch();
  const isSaving = useAppSelector(selectIsSavingComment);
  const savedText = card.comment ?? '';
  const [text, setText] = useState(savedText);
  // The question is asked inside the sheet, because a dialog would be a second modal.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const errorMessage = validateTextField('comment', text);

  function requestClose(): void {
    if (text === savedText) {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  async function submitComment(): Promise<void> {
    const { isSaved } = await dispatch(saveComment(card.id, text));
    if (isSaved) {
      onClose();
    }
  }

  const footer = (
    <>
      {isConfirmingDiscard && (
        <Button label="Discard" variant="danger" onPress={onClose} style={layout.fill} />
      )}
      <Button
        label="Save"
        disabled={errorMessage !== null}
        onPress={submitComment}
        style={layout.fill}
      />
    </>
  );
  return (
    <BottomSheet
      title={card.comment === null ? 'Add a comment' : 'Edit your comment'}
      onClose={requestClose}
      footer={footer}
    >
      <Column style={layout.listRow}>
        {isConfirmingDiscard && (
          <Note icon="triangleAlert" tint="orange" text="Save your changes, or discard them?" />
        )}
        <TextField
          label="Comment"
          placeholder="Shown with this card's answer"
          multiline
          autoFocus
          editable={!isSaving}
          value={text}
          onChangeText={setText}
          errorMessage={errorMessage}
        />
      </Column>
    </BottomSheet>
  );
}
