import { useActions } from '../app/runtimeContext';
import { useSheet } from '../ui';
import { HomeForm } from './HomeForm';

/** The returned function opens the form for a new home. */
export function useAddHome(onCreated?: (homeId: string) => void): () => void {
  const { createHome } = useActions();
  const showSheet = useSheet();
  return () =>
    showSheet(
      (close) => <HomeForm onSubmit={({ name }) => createHome(name).then(onCreated)} onDone={close} />,
      {
        title: 'New home',
      },
    );
}
