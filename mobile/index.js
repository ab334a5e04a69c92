import 'react-native-get-random-values';
import { OPERATOR_CONTACT, OPERATOR_NAME, SERVER_URL } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import App from './App';
import appConfig from './app.json';
import { createPhoneDevice } from './src/device';
import { startCrashReporting } from './src/device/crashReporting';
import { createServices } from './src/services/createServices';

startCrashReporting();

const storage = createAsyncStorage('takkyu-biyori');
const device = createPhoneDevice({ storage });
const operator = { name: OPERATOR_NAME, contact: OPERATOR_CONTACT };
const services = createServices({ serverUrl: SERVER_URL, operator, storage, device });

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
