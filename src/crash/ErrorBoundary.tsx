import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../services/CrashReporter';
import RecoveryScreen from './RecoveryScreen';

type Props = { crashReporter: CrashReporter; children: ReactNode };
type State = { hasError: boolean };

/** Reports an error thrown while rendering `children`, and offers to mount them again. */
class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
