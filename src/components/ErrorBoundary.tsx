import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryProps {
  /** Offered as a second button, for a screen that can be left. */
  onBack?: () => void;
  children: ReactNode;
}

/** The store lives above every boundary, so an unsaved draft survives a rendering error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />
    );
  }
}

function ErrorScreen({ onRetry, onBack }: { onRetry: () => void; onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
          {onBack && <Button label={t('common.back')} variant="secondary" onPress={onBack} />}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
