import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

const NO_IPV6 = ['EADDRNOTAVAIL', 'EAFNOSUPPORT'];

/** Serves a web build on loopback. Port 0 takes any free port. */
export async function serve(folder, port) {
  // `dev` reads the folder at each request, so a rebuild needs no restart.
  const files = sirv(folder, { single: true, dev: true, etag: true });
  const servers = [];
  const listen = async (host, at) => {
    const server = createServer(files).listen(at, host);
    await once(server, 'listening');
    servers.push(server);
    return server.address().port;
  };
  const stop = () => servers.splice(0).forEach((server) => server.close().closeAllConnections());

  const taken = await listen('127.0.0.1', port);
  // Browsers try IPv6 first for localhost, so whoever holds this port there would answer instead.
  await listen('::1', taken).catch((error) => {
    if (NO_IPV6.includes(error.code)) return;
    stop();
    throw error;
  });
  return { address: `http://localhost:${taken}`, stop };
}
