import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Project } from '../../lib/api/generated/client';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { goBack } from '../navigation/routes';
import { ProjectItemList } from '../projects/ProjectItemList';
import { useProjectMenuOptions } from '../projects/useProjectMenuOptions';
import { MenuButton } from '../ui';
import { MissingRecordScreen } from './MissingRecordScreen';

/** From iOS 26 a right swipe anywhere goes back by default. Here only the edge may, as rows use that swipe. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function ProjectMenuButton({ project }: { project: Project }): ReactElement {
  const options = useProjectMenuOptions(project, { onDeleted: goBack });
  return <MenuButton title={project.name} options={options} />;
}

export function ProjectDetailScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useAppStore((state) => selectVisibleRecord(state, 'project', projectId));
  if (!project) return <MissingRecordScreen noun="project" />;

  return (
    <AppScreen title={project.name} onBack={goBack} actions={<ProjectMenuButton project={project} />}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ProjectItemList key={projectId} projectId={projectId} />
    </AppScreen>
  );
}
