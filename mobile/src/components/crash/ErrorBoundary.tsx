import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../../lib/services';
import CrashScreen from './CrashScreen';

type Props = { crashReporter: CrashReporter; children: ReactNode };
type State = { hasError: boolean };

/** A retry mounts the children again, so the app restarts from its stored state. */
export default class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
