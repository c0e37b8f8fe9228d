import { networkInterfaces } from 'node:os';
import { CLI, MOBILE, runTogether } from './lib/run.js';
import { build } from './lib/targets.js';

const port = process.env.PORT || '4310';
const host =
  process.env.HOST ||
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error('No network was found for a phone to reach. Set HOST.');
  process.exit(1);
}

await build('server');
await runTogether(
  [
    process.execPath,
    [CLI, 'serve', '--local-billing', '--host', host, '--port', port],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        // The whole network reaches this server over plain HTTP, so it never opens real data.
        DATA_DIR: '.data-phone',
        DATABASE_URL: '',
        KEY_FILE: '',
        SERVER_KEY: '',
        ALLOWED_ORIGIN: 'http://localhost:8081',
      },
    },
  ],
  [
    'expo',
    ['start', ...process.argv.slice(2)],
    {
      cwd: MOBILE,
      env: {
        APP_VARIANT: 'development',
        EXPO_PUBLIC_API_URL: `http://${host}:${port}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  ],
);
