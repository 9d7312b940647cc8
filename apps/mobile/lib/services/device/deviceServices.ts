import { isCurrencyCode } from '@lintel/budget';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Share } from 'react-native';

import type { Services } from '../services';
import { addConnectivityListener } from './connectivity';
import { DeviceBilling } from './deviceBilling';
import { deviceDatePicker } from './deviceDatePicker';
import { deviceDocuments } from './deviceDocuments';
import { createDeviceFileStore } from './deviceFileStore';
import { createDeviceNotifier } from './deviceNotifier';
import { createDevicePhotoPicker } from './devicePhotoPicker';
import { secureTokenStore } from './secureTokenStore';

export function createDeviceServices(apiUrl: string): Services {
  const [{ languageTag, currencyCode }] = getLocales();
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    locale: languageTag,
    defaultCurrency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
    documentFiles: createDeviceFileStore('document'),
    cacheFiles: createDeviceFileStore('cache'),
    documents: deviceDocuments,
    photoPicker: createDevicePhotoPicker(),
    datePicker: deviceDatePicker,
    notifier: createDeviceNotifier(),
    billing: new DeviceBilling(),
    createId: randomUUID,
    getTime: Date.now,
    addConnectivityListener: (listener) => addConnectivityListener(apiUrl, listener),
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
      return () => subscription.remove();
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: Linking.openSettings,
  };
}
