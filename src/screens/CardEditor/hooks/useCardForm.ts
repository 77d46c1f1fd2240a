import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  validateCardDraft,
  type CardDraft,
  type CardTextField,
} from '../../../domain/cardValidation';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSavingCard } from '../../../store/thunks/editCard';

const TEXT_FIELDS: CardTextField[] = ['front', 'back', 'comment'];

export function useCardForm(initialDraft: CardDraft) {
  const isSaving = useAppSelector(selectIsSavingCard);
  const [savedDraft, setSavedDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRefs = {
    front: useRef<TextInput>(null),
    back: useRef<TextInput>(null),
    comment: useRef<TextInput>(null),
  };
  const errors = validateCardDraft(draft);

  function updateDraft(changes: Partial<CardDraft>): void {
    setDraft(current => ({ ...current, ...changes }));
  }

  /** Applies `changes` that are already stored, so they do not count as unsaved. */
  function applySavedChanges(changes: Partial<CardDraft>): void {
    updateDraft(changes);
    setSavedDraft(current => ({ ...current, ...changes }));
  }

  function getTextFieldProps(field: CardTextField) {
    // An empty field is an error only after Save; an over-long one is an error at once.
    const isErrorVisible = isSubmitted || draft[field].trim() !== '';
    return {
      ref: inputRefs[field],
      multiline: true,
      // Text typed during a save would be lost when the form closes.
      editable: !isSaving,
      value: draft[field],
      errorMessage: isErrorVisible ? errors[field] : null,
      onChangeText: (text: string) => updateDraft({ [field]: text }),
    };
  }

  /** Returns the draft if it is valid. Otherwise reveals the errors and focuses the first. */
  function submitDraft() {
    setIsSubmitted(true);
    const invalidField = TEXT_FIELDS.find(field => errors[field] !== null);
    if (invalidField) {
      inputRefs[invalidField].current?.focus();
      return null;
    }
    return draft.chapterId === null ? null : { ...draft, chapterId: draft.chapterId };
  }

  return {
    draft,
    hasChanges: !shallowEqual(draft, savedDraft),
    chapterErrorMessage: isSubmitted ? errors.chapterId : null,
    updateDraft,
    applySavedChanges,
    getTextFieldProps,
    submitDraft,
  };
}
