import type { MoneyFormat, RecordedPayment, SpendingSettings, SupplierItem } from '@lintel/budget';
import type { SliceOptions } from '@lintel/slices';

import type { ChecklistEntry } from '../checklistCell';

export type ReminderOffsetMin = 0 | 60 | 1440 | 10080;

export interface ExportItem extends SupplierItem {
  id: string;
  title: string;
  notes: string;
  unit: string;
  /** ISO timestamp. */
  dueAt: string | null;
  reminderOffsetMin: ReminderOffsetMin | null;
}

export interface ExportPayment extends RecordedPayment {
  note: string;
}

export interface ExportProject {
  name: string;
  /** ISO date. */
  startDate: string | null;
  items: readonly ExportItem[];
}

/** A whole home, or the one project in `projects`. */
export interface ExportSource {
  scope: 'home' | 'project';
  home: SpendingSettings & { name: string };
  projects: readonly ExportProject[];
  getPayments: (item: ExportItem) => readonly ExportPayment[];
  getEntries: (item: ExportItem) => readonly ChecklistEntry[];
}

export type ExportOptions = MoneyFormat & SliceOptions;

export function getExportTitle({ scope, home, projects: [project] }: ExportSource): string {
  return scope === 'project' && project ? project.name : home.name;
}
