import { AxiosError, type AxiosAdapter } from 'axios';

import { createFakeNotifier } from '../dev/fakeNotifier';
import type { Services } from '../lib/services/services';
import { createFakeBilling } from './fakeBilling';
import { createFakeDocuments } from './fakeDocuments';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStorage, createMemoryTokenStore } from './memoryStorage';

/** `hang` never answers, `portal` answers 200 with HTML, and `lostResponse` fails after the server has acted. */
type NetworkFault = 'unreachable' | 'hang' | 'portal' | 'lostResponse';

export type TestDevice = ReturnType<typeof createTestDevice>;

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

function injectFaults(adapter: AxiosAdapter, getFault: () => NetworkFault | null): AxiosAdapter {
  return async (config) => {
    const fault = getFault();
    if (fault === null) return adapter(config);
    if (fault === 'portal')
      return { status: 200, statusText: 'OK', headers: {}, config, data: '<html></html>' };
    if (fault === 'hang') await new Promise((resolve) => config.signal?.addEventListener?.('abort', resolve));
    if (fault === 'lostResponse') await adapter(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}

/** A phone in memory: the services for `createAppRuntime`, and controls for what surrounds the app. */
export function createTestDevice(serverAdapter: AxiosAdapter, apiUrl = 'http://localhost') {
  const connectivity = createEmitter<boolean>();
  const foreground = createEmitter<boolean>();
  let isOnline = true;

  const device = {
    storage: createMemoryStorage(),
    documentFiles: createMemoryFileStore('documents'),
    cacheFiles: createMemoryFileStore('cache'),
    documents: createFakeDocuments(),
    photoPicker: createFakePhotoPicker(),
    notifier: createFakeNotifier(),
    billing: createFakeBilling(() => crypto.randomUUID()),
    networkFault: null as NetworkFault | null,
    clockSkewMs: 0,
    /** What the date dialog answers; null dismisses it. */
    pickedDate: null as Date | null,
    sharedTexts: [] as string[],
    openedUrls: [] as string[],
    systemSettingsOpenCount: 0,
    setOnline(value: boolean) {
      isOnline = value;
      connectivity.emit(value);
    },
    setForeground: foreground.emit,
  };

  const services: Services = {
    apiUrl,
    httpAdapter: injectFaults(serverAdapter, () => (isOnline ? device.networkFault : 'unreachable')),
    appVersion: '1.0.0',
    locale: 'en-US',
    defaultCurrency: 'USD',
    storage: device.storage,
    tokenStore: createMemoryTokenStore(),
    documentFiles: device.documentFiles,
    cacheFiles: device.cacheFiles,
    documents: device.documents,
    photoPicker: device.photoPicker,
    datePicker: { presentation: 'dialog', openDialog: async () => device.pickedDate },
    notifier: device.notifier,
    billing: device.billing,
    createId: () => crypto.randomUUID(),
    getTime: () => Date.now() + device.clockSkewMs,
    addConnectivityListener(listener) {
      listener(isOnline);
      return connectivity.addListener(listener);
    },
    addForegroundListener: foreground.addListener,
    shareText: async (text) => void device.sharedTexts.push(text),
    openUrl: async (url) => void device.openedUrls.push(url),
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
  };

  return Object.assign(device, { services });
}
