import { StyleSheet } from 'react-native';
import { layout, type Appearance } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Well } from '../atoms/Well';

interface NoteProps extends Appearance {
  text: string;
  numberOfLines?: number;
}

export function Note({ icon, tint, text, numberOfLines }: NoteProps) {
  return (
    <Well tint={tint} style={styles.note}>
      <Icon name={icon} size={18} color={tint} />
      <AppText color={tint} numberOfLines={numberOfLines} style={layout.fill}>
        {text}
      </AppText>
    </Well>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
});
