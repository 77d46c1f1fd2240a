import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { formatError } from '../../domain/format';
import { Surface } from '../atoms/Surface';
import { ErrorState } from './ErrorState';

interface RenderBoundaryProps extends PropsWithChildren {
  renderFallback: (errorMessage: string, onRetry: () => void) => ReactNode;
}

interface RenderBoundaryState {
  errorMessage: string | null;
}

class RenderBoundary extends Component<RenderBoundaryProps, RenderBoundaryState> {
  override state: RenderBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): RenderBoundaryState {
    return { errorMessage: formatError(error) };
  }

  override render() {
    const { errorMessage } = this.state;
    return errorMessage === null
      ? this.props.children
      : this.props.renderFallback(errorMessage, () => this.setState({ errorMessage: null }));
  }
}

function renderFullScreenFallback(errorMessage: string, onRetry: () => void) {
  return <ErrorState title="Something went wrong" cause={errorMessage} onRetry={onRetry} />;
}

function renderInlineFallback(errorMessage: string, onRetry: () => void) {
  return (
    <Surface>
      <ErrorState title="Couldn't show this section" cause={errorMessage} onRetry={onRetry} />
    </Surface>
  );
}

export function FullScreenErrorBoundary({ children }: PropsWithChildren) {
  return <RenderBoundary renderFallback={renderFullScreenFallback}>{children}</RenderBoundary>;
}

/** Confines a render error to one section, so the rest of the screen stays usable. */
export function InlineErrorBoundary({ children }: PropsWithChildren) {
  return <RenderBoundary renderFallback={renderInlineFallback}>{children}</RenderBoundary>;
}
