import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { strings } from '@/strings';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <FailureScreen
        title={strings.errors.crashTitle}
        message={strings.errors.crashMessage}
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
