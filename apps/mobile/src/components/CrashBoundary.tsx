import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Keeps a fault in one screen from leaving the whole app blank. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="alert"
        title="Something went wrong"
        message="Your drafts and unsent messages are kept."
      >
        <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
