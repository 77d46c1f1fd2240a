import { Image, StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';

/** Without `dataUrl` it reserves the image's space, so the card does not shift when it loads. */
export function CardImage({ dataUrl }: { dataUrl: string | null | undefined }) {
  return (
    <Image
      accessible
      accessibilityLabel="Card image"
      source={dataUrl ? { uri: dataUrl } : undefined}
      resizeMode="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: 240, borderRadius: radii.input, backgroundColor: colors.quiet },
});
