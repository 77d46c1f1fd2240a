import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { CardImage } from '../../../components/atoms/CardImage';
import { Column, Row } from '../../../components/atoms/Flex';
import { Surface } from '../../../components/atoms/Surface';
import { Note } from '../../../components/molecules/Note';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useAppDispatch } from '../../../store/hooks';
import { chooseImage, type ImageChoice } from '../../../store/thunks/editCard';
import { openSystemSettings } from '../../../store/thunks/system';
import { layout } from '../../../theme';

interface ImageFieldProps {
  dataUrl: string | null;
  onChange: (dataUrl: string | null) => void;
}

export function ImageField({ dataUrl, onChange }: ImageFieldProps) {
  const dispatch = useAppDispatch();
  const [lastChoice, setLastChoice] = useState<ImageChoice | null>(null);

  const pickImage = useExclusiveAction(async () => {
    const choice = await dispatch(chooseImage());
    setLastChoice(choice);
    if (choice.status === 'picked') {
      onChange(choice.dataUrl);
    }
  });

  return (
    <Column gap="xs">
      <AppText variant="button">Image</AppText>
      <Surface padding="md" gap="sm">
        {dataUrl !== null && <CardImage dataUrl={dataUrl} />}
        {lastChoice?.status === 'refused' && (
          <Note icon="triangleAlert" tint="red" text={lastChoice.reason} />
        )}
        {lastChoice?.status === 'denied' && (
          <>
            <Note
              icon="lock"
              tint="orange"
              text="Osteon can't open your photos. You can still save the card without an image."
            />
            <Button
              label="Open system settings"
              variant="secondary"
              onPress={() => dispatch(openSystemSettings())}
            />
          </>
        )}
        <Row>
          <Button
            label={dataUrl === null ? 'Add image' : 'Change image'}
            icon={dataUrl === null ? 'image' : undefined}
            variant="secondary"
            onPress={pickImage}
            style={layout.fill}
          />
          {dataUrl !== null && (
            <Button
              label="Remove image"
              variant="danger"
              onPress={() => onChange(null)}
              style={layout.fill}
            />
          )}
        </Row>
      </Surface>
    </Column>
  );
}
