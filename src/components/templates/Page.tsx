import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { colors, layout, sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';

/** Headers are pinned, so unlimited text growth would leave no room for the content. */
const MAX_TITLE_FONT_SCALE = 1.5;

function PageFrame({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const insets = useSafeAreaInsets();
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.page}>
      <View style={[styles.headerBar, sidePadding, { paddingTop: insets.top }]}>{header}</View>
      <View style={[layout.fill, sidePadding]}>{children}</View>
    </View>
  );
}

interface PageProps extends PropsWithChildren {
  title: string;
}

interface TabPageProps extends PageProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The first screen of a tab. */
export function TabPage({ title, leading, trailing, children }: TabPageProps) {
  const header = (
    <Row style={[layout.column, styles.tabHeader]}>
      {leading}
      <AppText
        variant="pageTitle"
        role="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      <View style={layout.shrink}>{trailing}</View>
    </Row>
  );
  return <PageFrame header={header}>{children}</PageFrame>;
}

/** A pushed screen, with a back button. */
export function InnerPage({ title, children }: PageProps) {
  const goBack = useGoBack();
  const header = (
    <Row gap="none" style={[layout.column, styles.innerHeader]}>
      <IconButton name="chevronLeft" label="Go back" size={24} onPress={goBack} />
      <AppText
        variant="header"
        role="heading"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.innerTitle}
      >
        {title}
      </AppText>
    </Row>
  );
  return <PageFrame header={header}>{children}</PageFrame>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  headerBar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.quiet,
  },
  tabHeader: { minHeight: sizes.header, paddingHorizontal: spacing.lg },
  tabTitle: { flexGrow: 1 },
  innerHeader: { minHeight: sizes.header, padding: spacing.xs },
  innerTitle: { flex: 1, marginRight: sizes.touchTarget },
});
