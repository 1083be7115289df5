import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ContentScrollView, EmptyState, Screen } from '../ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren<{ onReset: () => void }>, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly resetError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ContentScrollView>
          <EmptyState
            icon="construct"
            title="GradDeck hit a problem"
            message="Your profile and everything you saved are safe."
            action={{ label: 'Restart GradDeck', onPress: this.resetError }}
          />
        </ContentScrollView>
      </Screen>
    );
  }
}
