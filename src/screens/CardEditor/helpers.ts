import type { CardDraft } from '../../domain/cardValidation';
import { formatQuantity } from '../../domain/format';
import { getMastery } from '../../domain/mastery';
import type { CardDetail } from '../../store/thunks/editCard';

export function createDraft(detail: CardDetail | null, defaultChapterId: number | null): CardDraft {
  if (detail === null) {
    return { chapterId: defaultChapterId, front: '', back: '', comment: '', imageDataUrl: null };
  }
  const { chapterId, front, back, comment } = detail.card;
  return { chapterId, front, back, comment: comment ?? '', imageDataUrl: detail.imageDataUrl };
}

export function describeCardStatus({ card, progress }: CardDetail): string {
  const masteryLabels = { new: 'New', learning: 'Learning', mastered: 'Mastered' };
  const details = [
    masteryLabels[getMastery(progress)],
    ...(progress.knownCount > 0 ? [`Known ${formatQuantity(progress.knownCount, 'time')}`] : []),
    ...(card.hasOverride ? ['Edited'] : []),
  ];
  return details.join(' · ');
}
