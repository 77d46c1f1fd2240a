import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layout, type Appearance } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { IconTile } from '../atoms/IconTile';

const DETAIL_SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';
const MAX_UNBROKEN_DETAIL_LENGTH = 12;

/** Prevents a line break before a separator and inside a short detail, such as "8 Jan". */
function restrictLineBreaks(caption: string): string {
  return caption
    .split(DETAIL_SEPARATOR)
    .map(detail =>
      detail.length <= MAX_UNBROKEN_DETAIL_LENGTH ? detail.replaceAll(' ', NO_BREAK_SPACE) : detail,
    )
    .join(DETAIL_SEPARATOR.replace(' ', NO_BREAK_SPACE));
}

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
        {caption !== undefined && (
          <AppText variant="caption">{restrictLineBreaks(caption)}</AppText>
        )}
      </View>
      {children}
    </Row>
  );
}
