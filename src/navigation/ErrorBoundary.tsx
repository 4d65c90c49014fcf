import {Component, type ReactNode} from 'react';

import {EmptyState, Screen, StackHeader} from '../components';
import {i18n} from '../i18n';
import type {CrashReporter} from '../platform/crashReporter';
import {reportError} from '../services/errorReporting';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovery mounts the navigator again. The store is outside, so the session and drafts stay. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override componentDidCatch(error: Error): void {
    reportError(this.props.crashReporter, error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <>
        <StackHeader title={i18n.t('appName')} />
        <Screen>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={i18n.t('errors:crash.title')}
            message={i18n.t('errors:crash.message')}
            action={{
              label: i18n.t('errors:crash.action'),
              onPress: () => this.setState({hasError: false}),
            }}
          />
        </Screen>
      </>
    );
  }
}
