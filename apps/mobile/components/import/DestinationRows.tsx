import type { ReactElement } from 'react';

import { formatCount } from '../../lib/format/counts';
import type { ImportTarget } from '../../lib/import/importPlan';
import { NameForm } from '../forms/NameForm';
import { HomeForm } from '../homes/HomeForm';
import { projectSchema } from '../projects/projectSchema';
import { ListRow, useMenu, useSheet } from '../ui';
import { formatNameList } from './importLabels';
import type { ImportPlanState } from './useImportPlan';

const MAX_LISTED_PROJECTS = 6;

interface DestinationRowsProps {
  planState: ImportPlanState;
  /** The number of items for which the sheet names no project. */
  unassignedCount: number;
}

function describeProjects(projects: readonly ImportTarget[]): string {
  const names = projects.map((project) => project.name);
  return formatNameList(names, MAX_LISTED_PROJECTS);
}

export function DestinationRows({ planState, unassignedCount }: DestinationRowsProps): ReactElement {
  const { plan, defaultProject, existingProjects, setHomeName, setDefaultProject } = planState;
  const showSheet = useSheet();
  const showMenu = useMenu();
  const isNewHome = plan.home.id === null;
  const newProjects = plan.projects.filter((project) => project.id === null);
  const reusedProjects = plan.projects.filter((project) => project.id !== null);

  function openHomeForm(): void {
    void showSheet(
      (close) => (
        <HomeForm
          initialName={plan.home.name}
          onSubmit={async ({ name }) => setHomeName(name)}
          onDone={close}
        />
      ),
      { title: 'Name your home' },
    );
  }

  function openProjectForm(): void {
    void showSheet(
      (close) => (
        <NameForm
          nameSchema={projectSchema.shape.name}
          selectTextOnFocus
          initialName={defaultProject.id === null ? defaultProject.name : ''}
          onSubmit={async ({ name }) => setDefaultProject({ id: null, name })}
          onDone={close}
        />
      ),
      { title: 'Name the project' },
    );
  }

  function chooseProject(): void {
    if (existingProjects.length === 0) return openProjectForm();
    const options = existingProjects.map((project) => ({
      label: project.name,
      isSelected: project.id === defaultProject.id,
      onPress: () => setDefaultProject(project),
    }));
    showMenu({
      title: 'Add to which project?',
      options: [...options, { label: 'New project', onPress: openProjectForm }],
    });
  }

  return (
    <>
      <ListRow
        icon="home-outline"
        title={`${isNewHome ? 'New home' : 'Home'}: ${plan.home.name}`}
        captions={[
          newProjects.length > 0 &&
            `${formatCount(newProjects.length, 'new project')}: ${describeProjects(newProjects)}`,
          reusedProjects.length > 0 && `Adds to ${describeProjects(reusedProjects)}`,
        ]}
        hasChevron={isNewHome}
        onPress={isNewHome ? openHomeForm : undefined}
      />
      {unassignedCount > 0 && (
        <ListRow
          icon="construct-outline"
          title={`Project: ${defaultProject.name}`}
          captions={[
            plan.projects.length > 1 && `For the ${formatCount(unassignedCount, 'item')} without one`,
          ]}
          hasChevron
          onPress={chooseProject}
        />
      )}
    </>
  );
}
