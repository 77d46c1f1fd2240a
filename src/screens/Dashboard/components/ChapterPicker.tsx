import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import { Touchable } from '../../../components/atoms/Touchable';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { BottomSheet } from '../../../components/organisms/BottomSheet';
import { formatQuantity, formatFraction } from '../../../domain/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCatalog, selectDashboardChapterIds, selectSettings } from '../../../store/selectors';
import { saveSettings } from '../../../store/thunks/settings';
import { layout } from '../../../theme';
import { styles } from '../styles';

function ChapterPickerSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { chapters } = useAppSelector(selectCatalog);
  const settings = useAppSelector(selectSettings);
  const [excludedIds, setExcludedIds] = useState(settings.excludedChapterIds);
  const selectedCount = chapters.length - excludedIds.length;
  const areAllSelected = excludedIds.length === 0;

  function toggleChapter(chapterId: number): void {
    setExcludedIds(ids =>
      ids.includes(chapterId) ? ids.filter(id => id !== chapterId) : [...ids, chapterId],
    );
  }

  async function saveSelection(): Promise<void> {
    const { isSaved } = await dispatch(saveSettings({ excludedChapterIds: excludedIds }));
    if (isSaved) {
      onClose();
    }
  }

  const footer = (
    <>
      <Button
        label={areAllSelected ? 'Clear all' : 'Select all'}
        variant="secondary"
        onPress={() => setExcludedIds(areAllSelected ? chapters.map(({ id }) => id) : [])}
        style={layout.fill}
      />
      <Button
        label={
          selectedCount === 0
            ? 'Choose a chapter'
            : `Show ${formatQuantity(selectedCount, 'chapter')}`
        }
        disabled={selectedCount === 0}
        onPress={saveSelection}
        style={layout.fill}
      />
    </>
  );
  return (
    <BottomSheet title="Chapters to track" onClose={onClose} footer={footer}>
      <AppText color="caption" style={layout.listRow}>
        Every figure covers only these chapters, except your streak and study days.
      </AppText>
      {chapters.map(({ id, title }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          title={title}
          isChecked={!excludedIds.includes(id)}
          onPress={() => toggleChapter(id)}
        />
      ))}
    </BottomSheet>
  );
}

export function ChapterPicker() {
  const chapterCount = useAppSelector(selectCatalog).chapters.length;
  const selectedCount = useAppSelector(selectDashboardChapterIds).length;
  const [isOpen, setIsOpen] = useState(false);
  const countText =
    selectedCount === chapterCount
      ? `All ${chapterCount}`
      : formatFraction(selectedCount, chapterCount);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>
        <Row gap="xs" style={styles.pickerPill}>
          <AppText variant="strongCaption" style={layout.shrink}>
            {countText} chapters
          </AppText>
          <Icon name="chevronDown" size={16} />
        </Row>
      </Touchable>
      {isOpen && <ChapterPickerSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
