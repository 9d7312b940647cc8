import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useSheet } from '../ui';
import { HomeForm } from './HomeForm';

/** The returned function opens the form for a new home. At the free limit it offers Premium first. */
export function useAddHome(onCreated?: (homeId: string) => void): () => void {
  const { assertBelowFreeLimit, createHome } = useActions();
  const runAction = useRunAction();
  const showSheet = useSheet();

  function openForm(): void {
    assertBelowFreeLimit('homes');
    void showSheet(
      (close) => <HomeForm onSubmit={({ name }) => createHome(name).then(onCreated)} onDone={close} />,
      { title: 'New home' },
    );
  }

  return () => void runAction(openForm);
}
