import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ToastHost } from '../components/ToastHost';
import '../i18n';
import type { AppStore } from '../redux/store';
import type { Services } from '../services/types';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';

type Props = PropsWithChildren<{ services: Services; store: AppStore }>;

export function AppProviders({ services, store, children }: Props) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ThemeProvider>
            <ToastHost />
            {children}
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
