import { readFile } from 'node:fs/promises';
import pg from 'pg';

/** One free account with records of every entity of that time. `syncPage.json` beside it is its pull. */
export const MIGRATION_0000_DUMP = new URL('fixtures/migration0000/database.sql', import.meta.url);

/** Runs the SQL in `dumpFile` in the empty database at `databaseUrl`. */
export async function restoreDump(databaseUrl: string, dumpFile: URL): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(await readFile(dumpFile, 'utf8'));
  } finally {
    await client.end();
  }
}
