import { Component, type PropsWithChildren } from 'react';
import { baseApi } from '../api/baseApi';
import { Column, ErrorState } from '../components';
import { useTheme } from '../context/ThemeContext';
import { useAppDispatch } from '../redux/hooks';

function RenderFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();

  function restartApp() {
    // A response cached by an earlier version of the app could fail to render again.
    dispatch(baseApi.util.resetApiState());
    onRetry();
  }

  return (
    <Column flex style={{ backgroundColor: colors.screen }}>
      <ErrorState error={error} onRetry={restartApp} />
    </Column>
  );
}

interface State {
  error: Error | null;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? (
      <RenderFailure
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    ) : (
      this.props.children
    );
  }
}
