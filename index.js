import { apiUrl } from './app.json';
import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/nativeServices';

registerApp(createNativeServices(apiUrl));
