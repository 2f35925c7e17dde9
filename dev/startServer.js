// Serves the dev entry to a browser and to Expo Go. Arguments are passed to `expo start`.
const { spawn } = require('node:child_process');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without a terminal nobody can open DevTools, whose download needs a network.
  ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
};

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--go', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...OFFLINE_ENVIRONMENT, ...process.env } },
);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
