import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotifierWrapper } from 'react-native-notifier';
import { useReducedMotion } from 'react-native-reanimated';
import { Provider } from 'react-redux';
import '../i18n';
import type { AppStore } from '../redux/store';
import type { Services } from '../services/types';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';

// With a duration of 0 the notifier finishes hiding before it starts, and then never hides again.
const INSTANT_ANIMATION_MS = 1;

type Props = PropsWithChildren<{ services: Services; store: AppStore }>;

export function AppProviders({ services, store, children }: Props) {
  const isMotionReduced = useReducedMotion();
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ThemeProvider>
            <NotifierWrapper
              animationDuration={
                isMotionReduced ? INSTANT_ANIMATION_MS : undefined
              }
            >
              {children}
            </NotifierWrapper>
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
