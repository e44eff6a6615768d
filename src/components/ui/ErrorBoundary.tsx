import {Component, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

function ErrorFallback({onReload}: {onReload(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-triangle"
        title={t('common.renderError.title')}
        hint={t('common.renderError.hint')}
        testID="render-error">
        <Button label={t('common.renderError.action')} variant="primary" onPress={onReload} />
      </EmptyState>
    </ScrollView>
  );
}

/** The stores and the engine live outside React, so sound and gestures outlast a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorFallback onReload={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
