import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { buildWebApp } from '../../scripts/expoCli';

/** Publishes the URL to the workers as `E2E_APP_URL`, and returns a function that stops serving. */
async function serveWebBuild(buildDirectory: string) {
  const httpServer = createServer(sirv(buildDirectory, { single: true, dev: true })).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return () => httpServer.close();
}

/** Serves `E2E_WEB_BUILD_DIRECTORY`, or else a new web build of the dev entry, and returns the teardown. */
export default async function setUpWebBuild() {
  if (process.env.E2E_WEB_BUILD_DIRECTORY) return serveWebBuild(process.env.E2E_WEB_BUILD_DIRECTORY);

  const buildDirectory = await mkdtemp(path.join(os.tmpdir(), 'lintel-web-'));
  const removeBuild = () => rm(buildDirectory, { recursive: true, force: true });
  try {
    await buildWebApp(buildDirectory);
  } catch (error) {
    await removeBuild();
    throw error;
  }
  const stopServing = await serveWebBuild(buildDirectory);
  return async () => {
    stopServing();
    await removeBuild();
  };
}
