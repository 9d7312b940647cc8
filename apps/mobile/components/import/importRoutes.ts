import { router } from 'expo-router';

/** Without `homeId`, the import goes to the first home, and creates one if there is none. */
export function openImport(homeId?: string): void {
  router.navigate(homeId ? `/import?homeId=${homeId}` : '/import');
}
