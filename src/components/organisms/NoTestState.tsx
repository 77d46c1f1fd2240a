import type { Action } from '../atoms/Button';
import { EmptyState } from '../molecules/EmptyState';
import { NO_TEST_TEXT } from './progressText';

interface NoTestStateProps {
  title?: string;
  message: string;
  action?: Action;
}

export function NoTestState({ title = NO_TEST_TEXT, ...props }: NoTestStateProps) {
  return <EmptyState icon="clipboardCheck" tint="purple" title={title} {...props} />;
}
