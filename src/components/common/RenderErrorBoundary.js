import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';

import { RETRY_LABEL } from '../../i18n/labels';
import ActionButton from './ActionButton';
import StateMessage from './StateMessage';

class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <StateMessage
        icon="alert-circle-outline"
        title="화면을 표시하지 못했습니다"
        hint="저장한 내용은 그대로 있습니다."
      >
        <ActionButton label={RETRY_LABEL} onPress={() => this.setState({ hasError: false })} />
      </StateMessage>
    );
  }
}

export default RenderErrorBoundary;
