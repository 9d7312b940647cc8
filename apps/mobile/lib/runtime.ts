import { createActionContext } from './actions/actionContext';
import { createActions, type Actions } from './actions/createActions';
import { ReminderReconciler } from './reminders/reminderReconciler';
import type { Services, Unsubscribe } from './services/services';
import { reportWriteFailures } from './storage/keyValueStorage';
import { createAppStore, type AppState, type AppStore } from './store/appStore';
import { SessionManager } from './sync/sessionManager';

export interface AppRuntime {
  services: Services;
  store: AppStore;
  actions: Actions;
  /** Opens the local copy and starts the background work. Call it again to retry a failed launch. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createAppRuntime(entryServices: Services): AppRuntime {
  const store = createAppStore();
  const storage = reportWriteFailures(entryServices.storage, () =>
    store.setState({ storageFailure: 'write' }),
  );
  const services = { ...entryServices, storage };
  const sessions = new SessionManager(services, store);
  const reminders = new ReminderReconciler(services, store);
  const actions = createActions(createActionContext(services, store, sessions), reminders);
  const subscriptions: Unsubscribe[] = [];

  function handleConnectivity(isOnline: boolean): void {
    if (isOnline === store.getState().isOnline) return;
    store.setState({ isOnline });
    if (!isOnline) return;
    void sessions.findSession()?.scheduler.requestSync();
    void actions.recoverPurchases();
  }

  function handleForeground(isForeground: boolean): void {
    sessions.findSession()?.scheduler.setForeground(isForeground);
    if (!isForeground) return;
    void reminders.requestReconcile();
    void actions.recoverPurchases();
  }

  function handleStateChange(state: AppState, previousState: AppState): void {
    // The user changes at a launch with a stored session as well as at sign-in.
    if (state.account?.user.id === previousState.account?.user.id) return;
    void actions.recoverPurchases();
    // A failed deletion is repeated at the next launch.
    services.documents.deleteTemporaryFiles().catch(() => undefined);
  }

  function removeSubscriptions(): void {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
  }

  return {
    services,
    store,
    actions,
    async start() {
      removeSubscriptions();
      subscriptions.push(
        services.addConnectivityListener(handleConnectivity),
        services.addForegroundListener(handleForeground),
        services.billing.addPurchaseListener(() => void actions.recoverPurchases()),
        store.subscribe(handleStateChange),
        reminders.subscribeToStore(),
      );
      try {
        await sessions.restoreSession();
        store.setState({ launchStatus: 'ready' });
      } catch {
        store.setState({ launchStatus: 'failed' });
      }
    },
    stop() {
      removeSubscriptions();
      return sessions.suspendSession();
    },
  };
}
