import type { ImportedItem } from '@lintel/spreadsheet';

import { MAX_ITEM_NOTES_LENGTH } from '../api/fieldLimits';

/** A home or project that receives items. A null `id` means that the import creates it. */
export interface ImportTarget {
  id: string | null;
  name: string;
}

export interface PlannedProject extends ImportTarget {
  items: ImportedItem[];
}

export interface ImportPlan {
  home: ImportTarget;
  projects: readonly PlannedProject[];
}

export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toUpperCase();
}

/** Returns the one of `existingProjects` with this name, whatever its letter case, or else a new project. */
export function resolveProject(name: string, existingProjects: readonly ImportTarget[]): ImportTarget {
  const project = existingProjects.find((candidate) => normalizeName(candidate.name) === normalizeName(name));
  return { id: project?.id ?? null, name: project?.name ?? name };
}

/** Groups `items` by project, in order of appearance. Items that name none go to `defaultProject`. */
export function planProjects(
  items: readonly ImportedItem[],
  defaultProject: ImportTarget,
  existingProjects: readonly ImportTarget[],
): PlannedProject[] {
  const projectsByName = new Map<string, PlannedProject>();
  for (const item of items) {
    const key = normalizeName(item.projectName ?? defaultProject.name);
    const project = projectsByName.get(key) ?? {
      ...(item.projectName === null ? defaultProject : resolveProject(item.projectName, existingProjects)),
      items: [],
    };
    project.items.push(item);
    projectsByName.set(key, project);
  }
  return [...projectsByName.values()];
}

/** Puts all `items` in `project`. Each keeps the name of its section in its notes, if they have room. */
export function planSingleProject(items: readonly ImportedItem[], project: ImportTarget): PlannedProject {
  function addSectionNote(item: ImportedItem): ImportedItem {
    if (item.projectName === null || normalizeName(item.projectName) === normalizeName(project.name))
      return item;
    const notes = `Section: ${item.projectName}\n${item.notes}`.trim();
    return notes.length > MAX_ITEM_NOTES_LENGTH ? item : { ...item, notes };
  }
  return { id: project.id, name: project.name, items: items.map(addSectionNote) };
}
