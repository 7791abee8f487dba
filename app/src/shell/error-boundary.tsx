import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { Screen } from '../shared/screen';
import { Button, EmptyState } from '../ui';

/** Confines a rendering error to one screen, so that one bad item never blocks the rest of the vault. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <EmptyState
          icon={CircleAlert}
          title="This screen couldn’t be shown"
          message="Everything that you saved is safe."
        >
          <Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
