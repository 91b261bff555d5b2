/** Serves the phone app and the browser preview side by side, and stops both when either ends. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { startExpo } from './expo';

async function freePort(from: number): Promise<number> {
  const server = createServer().listen(from);
  try {
    await once(server, 'listening');
  } catch {
    return freePort(from + 1);
  }
  await once(server.close(), 'close');
  return from;
}

function ownAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost';
}

async function main(): Promise<void> {
  const phonePort = await freePort(Number(process.env.PORT ?? 8081));
  const previewPort = await freePort(phonePort + 1);
  // Headless, Expo downloads no debugger. It also hides the QR code, which a person at a terminal wants.
  const headless = { EXPO_UNSTABLE_HEADLESS: '1' };
  const servers = [
    startExpo(['start', '--port', String(previewPort), 'dev'], {
      env: headless,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
    startExpo(['start', '--go', '--port', String(phonePort)], { env: process.stdout.isTTY ? {} : headless }),
  ];
  const stop = (): void => servers.forEach((server) => server.kill());
  for (const server of servers) {
    server.on('exit', (status) => {
      process.exitCode ||= status ?? 0;
      stop();
    });
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  console.log(`
Rowloupe
  Browser preview   http://localhost:${previewPort}  (in one tab; the first load takes a while)
  Phone             exp://${ownAddress()}:${phonePort}  (open it in Expo Go, on the same network)
  Files to try      dev/samples/
`);
}

void main();
