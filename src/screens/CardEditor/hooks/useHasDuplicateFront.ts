import { useMemo } from 'react';
import { validateTextField, type CardDraft } from '../../../domain/cardValidation';
import { useStoreQuery } from '../../../hooks/connected/useStoreQuery';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { checkDuplicateFront } from '../../../store/thunks/editCard';

export function useHasDuplicateFront(id: string, draft: CardDraft): boolean {
  const { chapterId } = draft;
  const front = useDebouncedValue(draft.front);
  const candidate = useMemo(() => {
    const isCheckable = chapterId !== null && validateTextField('front', front) === null;
    return isCheckable ? { id, chapterId, front } : null;
  }, [id, chapterId, front]);
  return useStoreQuery(checkDuplicateFront, candidate).data ?? false;
}
