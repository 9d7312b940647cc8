import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app';
import { createDatabase } from '../src/db/client';
import { createLogger } from '../src/logger';
import { getDevDatabaseUrl } from './localDatabase';
import { createDevServices } from './services';

// No query runs, so the pool never connects.
const database = createDatabase(getDevDatabaseUrl(), createLogger('silent'));
const document = createApp(createDevServices(database)).getOpenAPI31Document({
  openapi: '3.1.0',
  info: {
    title: 'Lintel API',
    version: '1.0.0',
    description:
      'Any route can also respond with an ErrorResponse of status 413 (`too_large`), 500 (`internal`) or 503 (`unavailable`).',
  },
});

await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
