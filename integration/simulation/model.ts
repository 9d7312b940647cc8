export interface SavedEdit {
  id: string;
  recordId: string;
  fields: Readonly<Record<string, unknown>>;
  timestamp: number;
  isValid: boolean;
}

/** What an account should hold, by the rules of docs/sync-protocol.md. It shares no code with either side. */
export class Model {
  private readonly pendingEdits = new Map<string, SavedEdit>();
  private readonly arrivedEdits: SavedEdit[] = [];

  addSavedEdit(edit: SavedEdit): void {
    this.pendingEdits.set(edit.id, edit);
  }

  /** Only an edit's first arrival counts, and it cannot be dated after that arrival. */
  recordArrival(editId: string, serverTime: number): void {
    const edit = this.pendingEdits.get(editId);
    this.pendingEdits.delete(editId);
    if (edit) this.arrivedEdits.push({ ...edit, timestamp: Math.min(edit.timestamp, serverTime) });
  }

  listPendingEdits(): SavedEdit[] {
    return [...this.pendingEdits.values()];
  }

  listInvalidEditIds(): string[] {
    return this.arrivedEdits.filter((edit) => !edit.isValid).map((edit) => edit.id);
  }

  /** Replays the edits in timestamp order. The sort is stable, so a tie goes to the later arrival. */
  getExpectedRecords(): Record<string, object> {
    const records: Record<string, object> = {};
    const edits = this.arrivedEdits.filter((edit) => edit.isValid);
    edits.sort((first, second) => first.timestamp - second.timestamp);
    for (const { recordId, fields, timestamp } of edits) {
      records[recordId] = { ...records[recordId], ...fields, updatedAt: new Date(timestamp).toISOString() };
    }
    return records;
  }
}
