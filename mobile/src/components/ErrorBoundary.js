import { Component } from 'react';
import { ServicesContext } from '../services/context';
import RecoveryScreen from './RecoveryScreen';

const omitInitialUrl = ({ device, ...services }) => ({
  ...services,
  device: { ...device, links: { ...device.links, getInitialUrl: async () => null } },
});

/** Reports a render error in `children`, and shows RecoveryScreen until the user remounts them. */
class ErrorBoundary extends Component {
  state = { hasError: false, services: this.props.services };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.services.device.reportError(error);
  }

  // The launch URL would otherwise be handled again, and could reopen the screen that threw.
  remountChildren = () =>
    this.setState({ hasError: false, services: omitInitialUrl(this.props.services) });

  render() {
    const { children, onClearCache } = this.props;
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={this.remountChildren} onClearCache={onClearCache} />;
    }
    return <ServicesContext value={this.state.services}>{children}</ServicesContext>;
  }
}

export default ErrorBoundary;
