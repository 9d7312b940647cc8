import { useServices } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';

export function useOpenPrivacyPolicy(): () => void {
  const { apiUrl, openUrl } = useServices();
  const runAction = useRunAction();
  return () => void runAction(() => openUrl(`${apiUrl}/privacy`));
}
