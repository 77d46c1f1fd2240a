import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FullScreenErrorBoundary } from './src/components/molecules/ErrorBoundary';
import { ErrorState } from './src/components/molecules/ErrorState';
import { LoadingBlocks } from './src/components/molecules/LoadingBlocks';
import { ToastHost } from './src/components/organisms/Toast';
import { useDateRefresh } from './src/hooks/connected/useDateRefresh';
import { ModalStateProvider } from './src/hooks/useIsModalOpen';
import { ReducedMotionProvider } from './src/hooks/useReducedMotion';
import { RootTabs } from './src/navigation/RootTabs';
import type { Services } from './src/services';
import { createAppStore } from './src/store/createAppStore';
import { useAppDispatch, useAppSelector } from './src/store/hooks';
import { hideToast } from './src/store/slices/toast';
import { startApp } from './src/store/thunks/startup';
import { colors, layout } from './src/theme';

const STARTUP_LOADING_HEIGHTS = [44, 112, 88, 84, 84, 84];

function Startup() {
  const dispatch = useAppDispatch();
  const { isReady, errorMessage } = useAppSelector(state => state.library);
  useDateRefresh();

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  if (isReady) {
    return <RootTabs />;
  }
  return (
    <SafeAreaView style={layout.fill}>
      {errorMessage === null ? (
        <LoadingBlocks heights={STARTUP_LOADING_HEIGHTS} />
      ) : (
        <ErrorState
          title="Osteon couldn't start"
          cause={errorMessage}
          onRetry={() => dispatch(startApp())}
        />
      )}
    </SafeAreaView>
  );
}

function ConnectedToastHost({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.toast.current);
  const handleExpire = useCallback(() => dispatch(hideToast()), [dispatch]);
  return (
    <ToastHost message={message} onExpire={handleExpire}>
      {children}
    </ToastHost>
  );
}

export default function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));

  // Outside the error boundary, so that no failure can stay hidden behind the splash.
  useEffect(() => {
    services.device.hideSplash();
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="dark-content" />
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.root}>
        <FullScreenErrorBoundary>
          <Provider store={store}>
            <ReducedMotionProvider>
              <ModalStateProvider>
                <ConnectedToastHost>
                  <Startup />
                </ConnectedToastHost>
              </ModalStateProvider>
            </ReducedMotionProvider>
          </Provider>
        </FullScreenErrorBoundary>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
