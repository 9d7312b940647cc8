import { router } from 'expo-router';

export function openMoney(homeId: string): void {
  router.navigate(`/homes/${homeId}/money`);
}
