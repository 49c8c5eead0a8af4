import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CrashReporter } from '@/services/device/crashReporter';

import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <EmptyState
          icon="construct-outline"
          title="Snagline hit a problem"
          message="Your tickets and unsent changes are safe on this phone."
          action={{ label: 'Restart Snagline', onPress: onRestart }}
        />
      </ScrollView>
    </Screen>
  );
}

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
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
