import { View } from 'react-native';
import { RowList } from '../../../components/molecules/RowList';
import { TitledRow } from '../../../components/molecules/TitledRow';
import { CardToolbar } from '../../../components/organisms/CardToolbar';
import { useCardActions } from '../../../hooks/connected/useCardActions';
import type { CardDetail } from '../../../store/thunks/editCard';
import { getChapterAppearance, layout } from '../../../theme';
import { describeCardStatus } from '../helpers';

/** Describes and acts on the card as saved, regardless of unsaved changes in the form. */
export function CardSummary({ detail }: { detail: CardDetail }) {
  const { card } = detail;
  const actions = useCardActions(card, { front: card.front, back: card.back });
  return (
    <RowList>
      <View style={layout.listRow}>
        <TitledRow
          appearance={getChapterAppearance(card.chapterId)}
          title={card.chapterTitle}
          caption={`${card.topicTitle} · ${describeCardStatus(detail)}`}
        />
      </View>
      <CardToolbar {...actions} />
    </RowList>
  );
}
