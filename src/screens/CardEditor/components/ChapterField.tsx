import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import { Touchable } from '../../../components/atoms/Touchable';
import { LabelledField } from '../../../components/molecules/LabelledField';
import { PickerSheet } from '../../../components/organisms/PickerSheet';
import { getById } from '../../../domain/collections';
import { useAppSelector } from '../../../store/hooks';
import { selectCatalog } from '../../../store/selectors';
import { layout } from '../../../theme';
import { styles } from '../styles';

interface ChapterFieldProps {
  chapterId: number | null;
  errorMessage: string | null;
  onChange: (chapterId: number) => void;
}

export function ChapterField({ chapterId, errorMessage, onChange }: ChapterFieldProps) {
  const { chapters } = useAppSelector(selectCatalog);
  const [isOpen, setIsOpen] = useState(false);
  const valueText = chapterId === null ? 'Not chosen' : getById(chapters, chapterId).title;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <LabelledField label="Chapter" errorMessage={errorMessage}>
      <Touchable aria-label={`Chapter: ${valueText}`} onPress={openPicker}>
        <Row style={styles.chapterValue}>
          <AppText
            variant="cardText"
            color={chapterId === null ? 'caption' : 'body'}
            style={layout.fill}
          >
            {valueText}
          </AppText>
          <Icon name="chevronDown" />
        </Row>
      </Touchable>
      {isOpen && (
        <PickerSheet
          title="Choose a chapter"
          options={chapters}
          selectedId={chapterId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </LabelledField>
  );
}
