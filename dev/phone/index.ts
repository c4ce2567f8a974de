import { NativeModules } from 'react-native';
import { registerApp } from '../../src/registerApp';
import { createNativeServices } from '../../src/services/nativeServices';
import { createFakeBilling } from '../standIns/fakeBilling';
import { buildDevApiUrl } from './devApiUrl';

const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
const services = createNativeServices(buildDevApiUrl(bundleUrl));

registerApp({ ...services, billing: createFakeBilling(services) });
