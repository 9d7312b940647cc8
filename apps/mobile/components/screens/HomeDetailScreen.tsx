import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Home } from '../../lib/api/generated/client';
import { selectChildren, selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { ReorderableRecordList } from '../common/ReorderableRecordList';
import { useNow } from '../common/useNow';
import { BudgetChartCard } from '../homes/BudgetChartCard';
import { HomeSummaryCard } from '../homes/HomeSummaryCard';
import { useHomeMenuOptions } from '../homes/useHomeMenuOptions';
import { openImport } from '../import/importRoutes';
import { useImportUndo } from '../import/useImportUndo';
import { goBack, openProject } from '../navigation/routes';
import { ProjectRow } from '../projects/ProjectRow';
import { useAddProject } from '../projects/useAddProject';
import {
  Banner,
  contentStyles,
  EmptyState,
  FloatingAddButton,
  IconButton,
  MenuButton,
  SectionHeader,
  Stack,
  TextButton,
} from '../ui';
import { MissingRecordScreen } from './MissingRecordScreen';

export function HomeDetailScreen(): ReactElement {
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const home = useAppStore((state) => selectVisibleRecord(state, 'home', homeId));
  return home ? <HomeDetail home={home} /> : <MissingRecordScreen noun="home" />;
}

function HomeDetail({ home }: { home: Home }): ReactElement {
  const projects = useAppStore((state) => selectChildren(state, 'project', home.id));
  const addProject = useAddProject(home.id, openProject);
  const now = useNow();
  const importUndo = useImportUndo(home.id, now);
  const options = useHomeMenuOptions(home, { onDeleted: goBack, importUndo });
  const hasProjects = projects.length > 0;

  return (
    <AppScreen
      title={home.name}
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon="cart-outline"
            label="Shopping list"
            onPress={() => router.navigate(`/shopping?homeId=${home.id}`)}
          />
          <MenuButton title={home.name} options={options} />
        </>
      }
    >
      <ReorderableRecordList
        entity="project"
        records={projects}
        renderRow={(project) => <ProjectRow project={project} now={now} />}
        contentContainerStyle={[contentStyles.list, hasProjects && contentStyles.aboveAddButton]}
        ListHeaderComponent={
          hasProjects ? (
            <Stack>
              {importUndo?.isRecent && (
                <Banner
                  isInline
                  tone="success"
                  message={importUndo.description}
                  actionLabel="Undo import"
                  onAction={importUndo.confirmUndo}
                />
              )}
              <HomeSummaryCard home={home} />
              <BudgetChartCard homeId={home.id} />
              <SectionHeader title="Projects" />
            </Stack>
          ) : undefined
        }
        ListEmptyComponent={
          <FirstDownloadGate>
            <EmptyState
              icon="construct-outline"
              title="No projects yet"
              message="A project is a room or a job, such as the kitchen or a new roof."
              actionLabel="Add project"
              onAction={addProject}
            >
              <TextButton label="Import a spreadsheet" onPress={() => openImport(home.id)} />
            </EmptyState>
          </FirstDownloadGate>
        }
      />
      {hasProjects && <FloatingAddButton label="Add project" onPress={addProject} />}
    </AppScreen>
  );
}
