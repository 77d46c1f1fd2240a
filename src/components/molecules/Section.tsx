import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWrappingStyle } from '../../hooks/useWrappingStyle';
import { sizes } from '../../theme';
import { AppText } from '../atoms/AppText';
import type { Action } from '../atoms/Button';
import { Row } from '../atoms/Flex';
import { TextButton } from '../atoms/TextButton';
import { InlineErrorBoundary } from './ErrorBoundary';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({ title, action, children }: SectionProps) {
  const titleStyle = useWrappingStyle(120);
  return (
    <View role="group" aria-label={title}>
      <Row wraps style={styles.titleRow}>
        <AppText variant="section" role="heading" style={titleStyle}>
          {title}
        </AppText>
        {action && <TextButton {...action} />}
      </Row>
      <InlineErrorBoundary>{children}</InlineErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.touchTarget, alignContent: 'center' },
});
