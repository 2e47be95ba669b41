import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { Message } from './Message.js';

function Failure({ onHome }) {
  const { t } = useTranslation();
  return (
    <Message icon="puzzle-remove-outline" title={t('crash.title')} body={t('crash.body')}>
      <Button kind="primary" icon="home-outline" label={t('common.home')} onPress={onHome} />
    </Message>
  );
}

/** Keeps an error inside its screen, and offers the way home. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    return this.state.failed ? <Failure onHome={this.props.onHome} /> : this.props.children;
  }
}
