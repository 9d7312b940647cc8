import { shallow } from 'zustand/vanilla/shallow';

import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import type { Edit } from '../api/generated/client';
import { splitIntoJsonChunks } from '../storage/jsonChunks';
import type { QueuedEdit, Rejection } from '../store/edits';
import type { LocalCopy } from './localCopy';

const MAX_EDITS_PER_PUSH = 500;

export interface SyncContext {
  api: ApiClient;
  localCopy: LocalCopy;
  /**
   * The queued edits that the server has accepted. It outlives a failed sync, so that a backlog of
   * several pushes gets through a connection that drops between them.
   */
  acceptedIds: Set<string>;
  getTime(): number;
}

function toRequestEdit({ rejection: _rejection, ...edit }: QueuedEdit): Edit {
  return edit as Edit;
}

/** An amount that is `invalid` once rescaled to one currency can be within the maximum of another. */
function isPermanentlyRejected({ rejection }: QueuedEdit, accountCurrency: string): boolean {
  return rejection?.code === 'invalid' && rejection.accountCurrency === accountCurrency;
}

/** Sends the queue in order, and records which edits the server accepts and which it refuses. */
async function pushEdits({ api, localCopy, acceptedIds }: SyncContext): Promise<void> {
  const accountCurrency = localCopy.getCurrency();
  const sendableEdits = localCopy
    .getQueue()
    .filter((edit) => !isPermanentlyRejected(edit, accountCurrency) && !acceptedIds.has(edit.id));

  for (const { values: edits } of splitIntoJsonChunks(sendableEdits, MAX_EDITS_PER_PUSH)) {
    const { data } = await api.pushEdits({ edits: edits.map(toRequestEdit) });
    const rejections = new Map(
      data.rejectedEdits.map(({ id, ...rejection }) => [id, { ...rejection, accountCurrency }]),
    );
    const changedRejections = new Map<string, Rejection | undefined>();
    for (const edit of edits) {
      const rejection = rejections.get(edit.id);
      if (!shallow(rejection, edit.rejection)) changedRejections.set(edit.id, rejection);
    }
    if (changedRejections.size > 0) await localCopy.setRejections(changedRejections);
    for (const { id } of edits) if (!rejections.has(id)) acceptedIds.add(id);
  }
}

/** An accepted delete can make room for an earlier edit that the server refused in the same push. */
function needsSecondPush({ localCopy, acceptedIds }: SyncContext): boolean {
  const queue = localCopy.getQueue();
  return (
    queue.some((edit) => edit.rejection?.code === 'limit_reached') &&
    queue.some((edit) => edit.fields.deletedAt && acceptedIds.has(edit.id))
  );
}

/** Pulls and stores one page, and resolves to whether more follow. */
async function pullPage({ api, localCopy, getTime }: SyncContext): Promise<boolean> {
  const cursor = localCopy.getCursor();
  const requestTime = getTime();
  const { data: page } = await api.pullChanges({ since: cursor.revision });
  const responseTime = getTime();

  await localCopy.updateAccount({ user: page.user, usage: page.usage, limits: page.limits });
  const hasErasedRecords = localCopy.getCursor().revision !== cursor.revision;
  if (hasErasedRecords) return true;

  // A response that waited while the app was suspended says nothing about the server's clock now.
  const isServerTimeFresh = responseTime - requestTime <= REQUEST_TIMEOUT_MS;
  await localCopy.storeRecords(page.records, {
    revision: page.cursor,
    clockOffsetMs: isServerTimeFresh ? Date.parse(page.serverTime) - responseTime : cursor.clockOffsetMs,
    syncedAt: page.hasMore ? cursor.syncedAt : page.serverTime,
  });
  return page.hasMore;
}

/** Accepted edits leave the queue last, once the records that include them are stored. */
export async function runSync(context: SyncContext): Promise<void> {
  const { localCopy, acceptedIds } = context;
  await pushEdits(context);
  if (needsSecondPush(context)) await pushEdits(context);
  try {
    let hasMore = true;
    while (hasMore) hasMore = await pullPage(context);
    if (acceptedIds.size > 0) await localCopy.removeEdits(acceptedIds);
    acceptedIds.clear();
  } finally {
    localCopy.publishState();
  }
  await localCopy.compactRecords();
}
