import { Component } from 'react';

import FailureScreen from './FailureScreen.js';

// React offers error boundaries only as classes.
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.reportError(error, 'render');
  }

  render() {
    return this.state.hasFailed ? (
      <FailureScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
