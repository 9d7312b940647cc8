import { expect, inject, it } from 'vitest';
import { spawnEntryPoint } from '../test/serverProcess';
import { getDevDatabaseUrl, replaceDatabaseName } from './localDatabase';

function startDevServer(databaseSuffix) {
  // The global teardown drops every database whose name starts with the template's.
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `${inject('templateName')}_${databaseSuffix}`);
  return spawnEntryPoint('dev/main.ts', { DATABASE_URL: databaseUrl, PORT: '0' }).waitUntilListening();
}

it('creates and migrates a missing database', async () => {
  const baseUrl = await startDevServer('missing');

  const response = await fetch(`${baseUrl}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: 'owner@example.com', password: 'a long password', currency: 'USD' }),
  });

  expect(response.status).toBe(201);
});

it('allows cross-origin requests from the browser preview', async () => {
  const baseUrl = await startDevServer('cors');

  const response = await fetch(`${baseUrl}/health`, { headers: { Origin: 'http://localhost:8081' } });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

it('prints the address and the remedies when PostgreSQL is unreachable', async () => {
  const socketDirectory = import.meta.dirname;
  const env = {
    DATABASE_URL: `postgresql:///lintel?user=lintel&host=${encodeURIComponent(socketDirectory)}`,
  };

  const { exitCode, output } = await spawnEntryPoint('dev/main.ts', env).waitUntilExit();

  expect(exitCode).toBe(1);
  expect(output).toContain(`Cannot use PostgreSQL at ${socketDirectory}`);
  expect(output).toContain('createuser --createdb');
});
