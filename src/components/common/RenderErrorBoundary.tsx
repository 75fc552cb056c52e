import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { LogError } from '../../services/device/types';
import { RetryButton } from './RetryButton';
import { ScreenLayout } from './ScreenLayout';
import { getErrorStatus, StatusView } from './StatusView';

interface AppErrorLayoutProps {
  onRetry(): void;
}

export function AppErrorLayout({ onRetry }: AppErrorLayoutProps): ReactNode {
  return (
    <ScreenLayout topBar={null}>
      <StatusView {...getErrorStatus('unexpected')}>
        <RetryButton onPress={onRetry} />
      </StatusView>
    </ScreenLayout>
  );
}

interface BoundaryProps extends PropsWithChildren {
  onError: LogError;
}

interface BoundaryState {
  hasError: boolean;
}

/** A retry mounts the children again. The stores are outside the boundary and keep their state. */
export class RenderErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError('Rendering failed', error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <AppErrorLayout onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
