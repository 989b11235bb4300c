import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { redactError } from '../../domain/errors/redact-error';

interface BoundaryState {
  redactedError?: Error;
}

/**
 * Rethrows a rendering error without its message. React Native turns one that no boundary handles
 * into a native crash without calling the global handler, and Crashlytics uploads that crash.
 */
export class RedactingErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = {};

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { redactedError: redactError(error) };
  }

  override render(): ReactNode {
    if (this.state.redactedError) throw this.state.redactedError;
    return this.props.children;
  }
}
