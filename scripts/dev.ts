import { spawn } from 'node:child_process';

import { DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH, getExpoEnvironment } from './expoCli';

// Expo's dev server calls Promise.withResolvers on every reload, and Node 20 lacks it.
const NODE_ARGUMENTS = ['--require', 'promise.withresolvers/auto'];

const port = process.env.PORT ?? '3000';

// Expo alone reads the keyboard. The server gets its own process group, so that one signal reaches
// npm, the file watcher and the server.
const server = spawn('npm', ['--prefix', 'server', 'run', '--silent', 'dev'], {
  detached: true,
  env: { ...process.env, PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo shows its QR code and keys only on an inherited terminal.
const expo = spawn(process.execPath, [...NODE_ARGUMENTS, EXPO_CLI_PATH, 'start', ...process.argv.slice(2)], {
  cwd: DEV_PROJECT_DIRECTORY,
  env: { ...getExpoEnvironment(), EXPO_PUBLIC_SERVER_PORT: port },
  stdio: 'inherit',
});

function stopChildren(): void {
  const isServerRunning = server.exitCode === null && server.signalCode === null;
  if (server.pid && isServerRunning) process.kill(-server.pid);
  expo.kill();
}

for (const child of [server, expo]) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);
