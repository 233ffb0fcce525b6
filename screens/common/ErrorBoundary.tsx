import { Component, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

type Props = { onError: () => void; children: ReactNode };
type State = { hasError: boolean };

/** Replaces `children` after a render error, and remounts them on request. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Your songs and saved changes are still on this device."
          >
            <Button
              label="Reopen Psalmkey"
              variant="filled"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
