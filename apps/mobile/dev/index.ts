import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceServices } from '../lib/services/device/deviceServices';
import type { Services } from '../lib/services/services';
import { createFakeBilling } from '../test/fakeBilling';
import { getApiUrl } from './apiUrl';
import { createBrowserStandIns } from './browserStandIns';
import { enableListTouchScrolling } from './browserTouchScrolling';

if (Platform.OS === 'web') enableListTouchScrolling();

const standIns = {
  billing: createFakeBilling(randomUUID),
  ...(Platform.OS === 'web' && createBrowserStandIns()),
};
const services: Services = { ...createDeviceServices(getApiUrl()), ...standIns };

// End-to-end tests inspect and drive the stand-ins through `window.lintelDev`.
Object.assign(globalThis, { lintelDev: standIns });

registerRootComponent(() => createElement(App, { services }));
