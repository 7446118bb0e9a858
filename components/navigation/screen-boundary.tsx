import { Component, type ReactNode } from 'react';

import { CrashScreen } from './crash-screen';

/** Confines a rendering error to one screen, so that the navigator and its other screens survive. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { error: Error | null }> {
  override state: { error: Error | null } = { error: null };

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} retry={async () => this.setState({ error: null })} />;
  }
}
