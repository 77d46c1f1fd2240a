import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';

export const styles = StyleSheet.create({
  stepper: { borderRadius: radii.button, backgroundColor: colors.quiet },
});
