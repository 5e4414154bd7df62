import { Component } from 'react';

import Failure from './Failure';

/** Shows a screen's crash, with a way back, where a phone would quit the app. */
export default class FailureBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? (
      <Failure
        kind="crash"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    ) : (
      this.props.children
    );
  }
}
