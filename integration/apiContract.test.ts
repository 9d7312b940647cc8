import { beforeAll, describe } from 'vitest';

import { createMemoryServer } from '../apps/mobile/test/memoryServer';
import { defineApiContractTests } from './support/apiContract';
import { startTestServer, type TestServer } from './support/testServer';

describe('the in-memory server', () => {
  const { adapter } = createMemoryServer();

  defineApiContractTests(() => ({ adapter }));
});

describe('the real server', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer();
    return server.stop;
  });

  defineApiContractTests(() => ({ baseURL: server.apiUrl }));
});
