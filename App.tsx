import { useState } from 'react';
import { PersistGate } from 'redux-persist/integration/react';
import { AppProviders } from './src/context/AppProviders';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import { restoreSession } from './src/redux/session';
import { createAppStore } from './src/redux/store';
import type { Services } from './src/services/types';

export function App({ services }: { services: Services }) {
  const [{ store, persistor }] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <PersistGate
        persistor={persistor}
        onBeforeLift={() => store.dispatch(restoreSession())}
      >
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </PersistGate>
    </AppProviders>
  );
}
