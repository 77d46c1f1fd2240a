import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Note } from '../../../components/molecules/Note';
import { TextField } from '../../../components/molecules/TextField';
import { FooterBar, FooterButton } from '../../../components/templates/FooterBar';
import { ScrollContent } from '../../../components/templates/ScrollContent';
import { createCardEdit } from '../../../domain/card';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAppDispatch } from '../../../store/hooks';
import {
  deleteOwnCard,
  restoreOriginal,
  saveCard,
  type CardDetail,
} from '../../../store/thunks/editCard';
import type { WriteThunk } from '../../../store/thunks/runWrite';
import { createDraft } from '../helpers';
import { useCardForm } from '../hooks/useCardForm';
import { useFieldScrolling } from '../hooks/useFieldScrolling';
import { useHasDuplicateFront } from '../hooks/useHasDuplicateFront';
import { CardSummary } from './CardSummary';
import { ChapterField } from './ChapterField';
import { EditorConfirmation, type ConfirmationKind } from './EditorConfirmation';
import { ImageField } from './ImageField';

interface CardFormProps {
  cardId: string;
  /** Null for a card that is not saved yet. */
  detail: CardDetail | null;
  defaultChapterId: number | null;
}

export function CardForm({ cardId, detail, defaultChapterId }: CardFormProps) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { scrollViewRef, handleViewportLayout, getFieldScrollProps } = useFieldScrolling();
  const form = useCardForm(createDraft(detail, defaultChapterId));
  const hasDuplicateFront = useHasDuplicateFront(cardId, form.draft);
  const [confirmation, setConfirmation] = useState<ConfirmationKind | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(form.hasChanges && !isClosing, () => setConfirmation('discard'));

  // Going back must wait for the render in which `usePreventRemove` is lifted.
  useEffect(() => {
    if (isClosing) {
      goBack();
    }
  }, [isClosing, goBack]);

  async function writeAndClose(write: WriteThunk): Promise<void> {
    const { isSaved } = await dispatch(write);
    if (isSaved) {
      setIsClosing(true);
    }
  }

  function submitForm(): void {
    const validDraft = form.submitDraft();
    if (validDraft) {
      writeAndClose(saveCard(createCardEdit(cardId, validDraft)));
    } else if (form.draft.chapterId === null) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  async function restoreText(): Promise<void> {
    const result = await dispatch(restoreOriginal(cardId));
    if (result.isSaved) {
      form.applySavedChanges({ front: result.value.front, back: result.value.back });
    }
  }

  const confirmedActions: Record<ConfirmationKind, () => void> = {
    discard: () => setIsClosing(true),
    delete: () => writeAndClose(deleteOwnCard(cardId)),
    restore: restoreText,
  };

  return (
    <>
      <ScrollContent ref={scrollViewRef} onLayout={handleViewportLayout}>
        {detail && <CardSummary detail={detail} />}
        {detail?.card.source !== 'builtin' && (
          <ChapterField
            chapterId={form.draft.chapterId}
            errorMessage={form.chapterErrorMessage}
            onChange={chapterId => form.updateDraft({ chapterId })}
          />
        )}
        <TextField
          label="Front"
          placeholder="The question or term"
          {...form.getTextFieldProps('front')}
          {...getFieldScrollProps('front')}
        />
        {hasDuplicateFront && (
          <Note
            icon="triangleAlert"
            tint="orange"
            text="This chapter already has a card with this front. You can still save."
          />
        )}
        <TextField
          label="Back"
          placeholder="The answer"
          {...form.getTextFieldProps('back')}
          {...getFieldScrollProps('back')}
        />
        <TextField
          label="Comment"
          placeholder="Optional. Shown with the answer"
          {...form.getTextFieldProps('comment')}
          {...getFieldScrollProps('comment')}
        />
        <ImageField
          dataUrl={form.draft.imageDataUrl}
          onChange={imageDataUrl => form.updateDraft({ imageDataUrl })}
        />
      </ScrollContent>
      <FooterBar>
        {detail?.card.source === 'user' && (
          <FooterButton
            label="Delete"
            icon="trash2"
            variant="danger"
            onPress={() => setConfirmation('delete')}
          />
        )}
        {detail?.card.hasOverride && (
          <FooterButton
            label="Restore original"
            variant="secondary"
            onPress={() => setConfirmation('restore')}
          />
        )}
        <FooterButton label="Save" icon="check" disabled={isClosing} onPress={submitForm} />
      </FooterBar>
      {confirmation && (
        <EditorConfirmation
          kind={confirmation}
          onConfirm={confirmedActions[confirmation]}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
