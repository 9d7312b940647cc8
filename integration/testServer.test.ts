import { Client } from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from './support/testServer';

it("starts the server's dev entry on an empty database", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);

  const response = await fetch(`${server.apiUrl}/health`);

  expect(response.status).toBe(200);
});

it("ignores the model server in the developer's shell", async () => {
  vi.stubEnv('ASSISTANT_BASE_URL', 'invalid');
  vi.stubEnv('ASSISTANT_MODEL', 'test-model');
  onTestFinished(vi.unstubAllEnvs);
  const server = await startTestServer();
  onTestFinished(server.stop);

  const response = await fetch(`${server.apiUrl}/health`);

  expect(response.status).toBe(200);
});

it('drops the database when the server stops', async () => {
  const server = await startTestServer();

  await server.stop();

  await expect(new Client(server.databaseUrl).connect()).rejects.toThrow('does not exist');
});

it("reports the server's output when it fails to start", async () => {
  await expect(startTestServer({ PORT: 'invalid' })).rejects.toThrow('PORT');
});
