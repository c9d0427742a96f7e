// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { unavailableBilling } from './src/adapters/billing/unavailableBilling';
import { createNativeServices } from './src/adapters/createNativeServices';
import { RELEASE_SERVER_CONFIG } from './src/config';

const services = createNativeServices(RELEASE_SERVER_CONFIG, unavailableBilling);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
