import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves an exported web app on this machine alone. Port 0 takes a free one. */
export async function serve(folder: string, port: number = 0): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  return { url: `http://127.0.0.1:${typeof address === 'object' && address?.port}`, server };
}
