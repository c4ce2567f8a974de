import { createRoot } from 'react-dom/client';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from '../../App';
import { createBrowserServices } from './browserServices';

const PHONE_INSETS = { top: 44, right: 0, bottom: 24, left: 0 };

const services = createBrowserServices(import.meta.env.API_URL);

createRoot(document.getElementById('root')!).render(
  <SafeAreaProvider>
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>
  </SafeAreaProvider>,
);
