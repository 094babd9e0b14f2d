import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

/** Home networks come first: 10.x is often a VPN, and 172.x a container bridge. */
function lanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return ['192.168.', '10.', ''].flatMap((start) => addresses.filter((one) => one.startsWith(start)))[0];
}

const { HOST, PORT } = process.env;
const address = HOST && HOST !== '0.0.0.0' ? HOST : lanAddress();
if (!address) {
  console.error(
    'This computer is on no network. Join the phone’s Wi-Fi, or set HOST to an address it can reach.',
  );
  process.exit(1);
}

const api = spawn(process.execPath, ['dist/server/preview.js'], {
  env: { ...process.env, HOST: HOST || address },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start'], {
  cwd: 'frontend',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: `http://${address}:${PORT || 8080}`,
    APP_PREVIEW: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    EXPO_NO_TELEMETRY: '1',
  },
  stdio: 'inherit',
});

function stopBoth(): void {
  api.kill();
  expo.kill();
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of [api, expo])
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
