import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '@/services/device/crashReporter';

import { EmptyState } from './ui/EmptyState';
import { MessageScreen } from './ui/MessageScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error, and offers to mount `children` again with fresh state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <MessageScreen>
        <EmptyState
          icon="construct-outline"
          title="Snagline hit a problem"
          message="Your tickets and unsent changes are safe on this phone."
          action={{ label: 'Restart Snagline', onPress: () => this.setState({ hasError: false }) }}
        />
      </MessageScreen>
    );
  }
}
