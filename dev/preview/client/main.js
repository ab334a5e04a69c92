import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import App from '../../../mobile/App';
import { createServices } from '../../../mobile/src/services/createServices';
import { createBrowserDevice } from './browserDevice';

const parameters = new URLSearchParams(location.search);
const phoneName = `phone-${parameters.get('phone') ?? 1}`;

const services = createServices({
  serverUrl: `${location.origin}/api`,
  storage: createAsyncStorage(phoneName),
  device: createBrowserDevice({
    phoneName,
    initialUrl: parameters.get('link'),
    notificationPermission: parameters.get('notifications') === 'denied' ? 'denied' : 'granted',
  }),
});

createRoot(document.getElementById('root')).render(<App services={services} />);
