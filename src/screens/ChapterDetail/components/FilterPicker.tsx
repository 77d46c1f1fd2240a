import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { Section } from '../../../components/molecules/Section';
import { CARD_FILTER_LABELS, CARD_FILTERS, type CardFilter } from '../../../domain/card';
import { formatQuantity } from '../../../domain/format';
import { getFilterCount, type CardCounts } from '../../../domain/progress/cardCounts';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface FilterPickerProps {
  chapterId: number | null;
  counts: CardCounts;
  filter: CardFilter;
  onChange: (filter: CardFilter) => void;
}

export function FilterPicker({ chapterId, counts, filter, onChange }: FilterPickerProps) {
  const navigation = useStackNavigation();
  const cardCount = getFilterCount(counts, filter);
  return (
    <Section title="Which cards">
      <Column gap="xs">
        <PillGroup
          label="Card filter"
          options={CARD_FILTERS}
          optionLabels={CARD_FILTER_LABELS}
          value={filter}
          onChange={onChange}
        />
        {cardCount > 0 && <AppText color="caption">{formatQuantity(cardCount, 'card')}</AppText>}
        {filter === 'own' && (
          <Button
            label="Add card"
            icon="plus"
            variant="secondary"
            onPress={() => navigation.navigate('CardEditor', { chapterId })}
          />
        )}
      </Column>
    </Section>
  );
}
