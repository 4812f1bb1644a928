import { Component, type ReactNode } from 'react';
import { CrashScreen } from './crash';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with `CrashScreen` when one of them throws while rendering. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
