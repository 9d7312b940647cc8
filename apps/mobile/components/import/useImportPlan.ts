import type { ImportedItem } from '@lintel/spreadsheet';
import upperFirst from 'lodash/upperFirst';
import { useMemo, useState } from 'react';

import { MAX_PROJECT_NAME_LENGTH } from '../../lib/api/fieldLimits';
import { findDuplicateRows } from '../../lib/import/duplicateRows';
import {
  planProjects,
  resolveProject,
  type ImportPlan,
  type ImportTarget,
} from '../../lib/import/importPlan';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { createTextSchema } from '../forms/fieldSchemas';

const DEFAULT_HOME_NAME = 'My home';
const DEFAULT_PROJECT_NAME = 'Renovation';
const UNNAMED_SHEET_PATTERN = /^sheet\s*\d*$/i;

export interface ImportPlanState {
  plan: ImportPlan;
  existingProjects: readonly ImportTarget[];
  /** Receives the items for which the sheet names no project. */
  defaultProject: ImportTarget;
  duplicateRowIndexes: ReadonlySet<number>;
  setHomeName(name: string): void;
  setDefaultProject(project: ImportTarget): void;
}

function suggestProjectName(sheetName: string): string {
  const name = createTextSchema(MAX_PROJECT_NAME_LENGTH).safeParse(sheetName).data;
  return name && !UNNAMED_SHEET_PATTERN.test(name) ? upperFirst(name) : DEFAULT_PROJECT_NAME;
}

/** Decides where `items` go. Without `existingHome`, the plan creates a home. */
export function useImportPlan(
  items: readonly ImportedItem[],
  sheetName: string,
  existingHome: ImportTarget | undefined,
  isSaving: boolean,
): ImportPlanState {
  const [typedHomeName, setHomeName] = useState<string | null>(null);
  const [chosenProject, setDefaultProject] = useState<ImportTarget>(() => ({
    id: null,
    name: suggestProjectName(sheetName),
  }));
  const homeId = existingHome?.id ?? null;
  const homeName = existingHome?.name ?? typedHomeName ?? items[0]?.homeName ?? DEFAULT_HOME_NAME;
  const existingProjects = useAppStore((state) => selectChildren(state, 'project', homeId));
  const projectTable = useAppStore((state) => state.tables.project);
  const itemTable = useAppStore((state) => state.tables.item);

  // Explicit, because progress re-renders the screen many times a second and this walks every row.
  const planned = useMemo(() => {
    const defaultProject =
      existingProjects.find(({ id }) => id === chosenProject.id) ??
      resolveProject(chosenProject.name, existingProjects);
    const plan = {
      home: { id: homeId, name: homeName },
      projects: planProjects(items, defaultProject, existingProjects),
    };
    // The save would otherwise end by comparing every row with its own new record.
    const duplicateRowIndexes = isSaving
      ? new Set<number>()
      : findDuplicateRows(plan, { project: projectTable, item: itemTable });
    return { plan, defaultProject, duplicateRowIndexes };
  }, [items, homeId, homeName, chosenProject, existingProjects, projectTable, itemTable, isSaving]);

  return { ...planned, existingProjects, setHomeName, setDefaultProject };
}
