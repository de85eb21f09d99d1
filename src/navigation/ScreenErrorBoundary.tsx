import { Component, type ReactElement, type ReactNode } from "react";

import { CrashState } from "./CrashState";

interface ScreenErrorBoundaryProps {
  children: ReactNode;
}

interface ScreenErrorBoundaryState {
  hasError: boolean;
}

/**
 * Contains a render error to its screen. The navigator, the stores that hold drafts and the write
 * queue keep running, and a restored screen that throws cannot close the app at every launch.
 */
class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps, ScreenErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashState onRetry={() => this.setState({ hasError: false })} />;
  }
}

/** The `screenLayout` of a navigator. */
export function renderInErrorBoundary({ children }: ScreenErrorBoundaryProps): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
