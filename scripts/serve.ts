import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Site {
  url: string;
  /** Serves another project at the same address, where it finds the same stored data. */
  show(project: string): void;
  close(): void;
}

/** Serves a project's browser export on a free port, to this machine alone. */
export async function serve(firstProject: string): Promise<Site> {
  let project = firstProject;
  const server = createServer((request, response) =>
    sirv(`${project}/dist`, { single: true, dev: true })(request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    show: (next) => void (project = next),
    close: () => void server.close(),
  };
}
