import { Component, type ReactNode } from 'react';

import type { CrashReporterAdapter } from '../../adapters/crashReporter';
import { CrashScreen } from './CrashScreen';

type ErrorBoundaryProps = { crashReporter: CrashReporterAdapter; children: ReactNode };
type ErrorBoundaryState = { hasFailed: boolean };

/** React offers error boundaries only as classes. The stores live outside it and keep syncing. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasFailed: false })} />;
  }
}
