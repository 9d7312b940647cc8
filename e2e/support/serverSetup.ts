import { startTestServer } from '../../integration/support/testServer';

/** Starts the server, publishes its `ServerInfo` to the workers as `E2E_SERVER`, and returns the teardown. */
export default async function setUpServer() {
  const { stop, ...serverInfo } = await startTestServer();
  process.env.E2E_SERVER = JSON.stringify(serverInfo);
  return stop;
}
