// The entry point of Debug builds on a phone: native adapters, the dev server and a fake store.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/adapters/createNativeServices';
import { nativeDevice } from '../src/adapters/device/nativeDevice';
import {
  BILLING_SCENARIOS,
  createFakeBilling,
  type BillingScenario,
} from './billing/createFakeBilling';
import { createFakeKeyValueStore } from './fakes/createFakeKeyValueStore';
import { DEV_SERVER_CONFIG } from './serverConfig';

let billingScenario: BillingScenario = 'success';
for (const scenario of BILLING_SCENARIOS) {
  DevSettings.addMenuItem(`Billing: ${scenario}`, () => (billingScenario = scenario));
}

const billing = createFakeBilling({
  getScenario: () => billingScenario,
  keyValueStore: createFakeKeyValueStore(),
  language: nativeDevice.getPreferredLanguage(),
});
const services = createNativeServices(DEV_SERVER_CONFIG, billing);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
