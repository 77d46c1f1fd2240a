import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Flex';
import { RowList } from '../../../components/molecules/RowList';
import { Section } from '../../../components/molecules/Section';
import { layout } from '../../../theme';

export function About() {
  return (
    <Section title="About Osteon">
      <RowList>
        <Column gap="xs" style={layout.listRow}>
          <AppText variant="rowTitle">Disclaimer</AppText>
          <AppText color="caption">
            The cards and questions were written and checked by an AI model, with no expert review,
            and may contain inaccuracies. They are for study only and are not medical advice. Osteon
            is not tied to any certification or testing body.
          </AppText>
        </Column>
        <Column gap="xs" style={layout.listRow}>
          <AppText variant="rowTitle">No data is collected</AppText>
          <AppText color="caption">
            Osteon collects nothing and sends nothing. It has no account and no analytics. Your
            cards and progress are stored on this device, and its system backups may include them.
          </AppText>
        </Column>
      </RowList>
    </Section>
  );
}
