import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layout, type Appearance } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { IconTile } from '../atoms/IconTile';

export interface TitledRowProps {
  title: string;
  caption?: string;
  appearance?: Appearance;
}

/** An icon tile and a title over a caption, followed by `children`. */
export function TitledRow({
  title,
  caption,
  appearance,
  children,
}: PropsWithChildren<TitledRowProps>) {
  return (
    <Row gap="md">
      {appearance && <IconTile {...appearance} />}
      <View style={layout.fill}>
        <AppText variant="rowTitle">{title}</AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      {children}
    </Row>
  );
}
