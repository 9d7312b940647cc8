import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { ServerInfo } from '../../integration/support/testServer';

const RESET_MAIL_PATTERN = /^To: (?<recipient>.+)\nSubject: .+\n\nYour Lintel code is (?<code>\d+)/gm;

async function readResetCodes(server: ServerInfo, email: string) {
  const log = await readFile(server.logPath, 'utf8');
  return [...log.matchAll(RESET_MAIL_PATTERN)]
    .filter(({ groups }) => groups.recipient === email)
    .map(({ groups }) => groups.code);
}

/** Waits until `email` has been sent `mailCount` reset codes, and returns the last one. */
export async function waitForResetCode(server: ServerInfo, email: string, mailCount = 1) {
  await expect.poll(() => readResetCodes(server, email)).toHaveLength(mailCount);
  return (await readResetCodes(server, email)).at(-1);
}
