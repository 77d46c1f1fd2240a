import { StyleSheet, View } from 'react-native';
import { radii, sizes, tints, type Appearance } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tint }: Appearance) {
  return (
    <View style={[styles.tile, { backgroundColor: tints[tint] }]}>
      <Icon name={icon} color={tint} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
