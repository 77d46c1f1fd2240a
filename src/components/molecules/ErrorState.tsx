import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  cause: string;
  onRetry: () => void;
}

export function ErrorState({ title, cause, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="triangleAlert"
      tint="red"
      title={title}
      message={cause}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
