import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Actions } from '../../lib/actions/createActions';
import type { AppRuntime } from '../../lib/runtime';
import type { Services } from '../../lib/services/services';
import type { AppState } from '../../lib/store/appStore';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside AppProviders');
  return runtime;
}

/** `selector` must return the same value for the same state: memoize one that builds an object. */
export function useAppStore<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, selector);
}

export function useActions(): Actions {
  return useRuntime().actions;
}

export function useServices(): Services {
  return useRuntime().services;
}
