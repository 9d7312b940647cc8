import { runCommand } from '../src/runCommand';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './localDatabase';

// The file watcher outlives a failed start, so this check stops `npm run dev` when PostgreSQL is unusable.
await runCommand(() => createDatabaseIfMissing(getDevDatabaseUrl()));
