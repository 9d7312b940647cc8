import type { Services } from '../lib/services/services';
import { browserDatePicker } from './browserDatePicker';
import { browserDocuments } from './browserDocuments';
import { createBrowserFileStore } from './browserFileStore';
import { browserPhotoPicker } from './browserPhotoPicker';
import { createBrowserStorage } from './browserStorage';
import { browserTokenStore } from './browserTokenStore';
import { createFakeNotifier } from './fakeNotifier';

interface BrowserStandIns extends Partial<Services> {
  sharedTexts: string[];
  systemSettings: { openCount: number };
}

/** Returns replacements for the device services that a browser lacks, and the calls that they record. */
export function createBrowserStandIns(): BrowserStandIns {
  const sharedTexts: string[] = [];
  const systemSettings = { openCount: 0 };
  return {
    sharedTexts,
    systemSettings,
    storage: createBrowserStorage(),
    tokenStore: browserTokenStore,
    documentFiles: createBrowserFileStore('lintel-documents'),
    cacheFiles: createBrowserFileStore('lintel-cache'),
    documents: browserDocuments,
    photoPicker: browserPhotoPicker,
    datePicker: browserDatePicker,
    notifier: createFakeNotifier(),
    async shareText(text) {
      sharedTexts.push(text);
    },
    async openSystemSettings() {
      systemSettings.openCount += 1;
    },
  };
}
