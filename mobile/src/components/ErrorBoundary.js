import { Component } from 'react';
import { View } from 'react-native';
import { createStylesHook, spacing } from '../styles/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRestart }) {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        title="TroFare broke down"
        message="Sorry about that. Anything waiting to be sent is still on your phone."
      >
        <Button label="Start again" onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

/** Catches a render error. `onReset` runs before the app renders again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  restartApp = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}

const useStyles = createStylesHook((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.header,
  },
}));
