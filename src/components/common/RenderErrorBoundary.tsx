import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { RetryButton } from './RetryButton';
import { ScreenLayout } from './ScreenLayout';
import { getErrorStatus, StatusView } from './StatusView';

interface BoundaryState {
  hasError: boolean;
}

/** Retrying mounts the navigator again. The stores live above it and keep their state. */
export class RenderErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenLayout topBar={null}>
        <StatusView {...getErrorStatus('server_error')}>
          <RetryButton onPress={() => this.setState({ hasError: false })} />
        </StatusView>
      </ScreenLayout>
    );
  }
}
