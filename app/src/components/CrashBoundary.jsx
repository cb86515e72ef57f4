import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { t } from '../i18n/index.js';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

/** Keeps a fault in a screen from ending the process, and with it the tracking. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen tone="dark">
        <EmptyState
          icon={CircleAlert}
          title={t('common.errors.crashTitle')}
          text={t('common.errors.crashBody')}
        >
          <Button
            kind="action"
            label={t('common.retry')}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
