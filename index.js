// Hermes has no crypto.getRandomValues, so this import must stay first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

// Created outside React: this registers the handler for notification events
// that arrive while the app is in the background or closed.
const services = createNativeServices();

const NativeApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => NativeApp);
