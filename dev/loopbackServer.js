import { once } from 'node:events';
import { HOST } from './addresses.js';

/** Resolves to the bound port. Port 0 selects a free one. */
const listenOnLoopback = async (server, port = 0) => {
  server.listen(port, HOST);
  await once(server, 'listening');
  return server.address().port;
};

const closeHttpServer = server =>
  new Promise(resolve => {
    server.close(() => resolve());
    server.closeAllConnections();
  });

export { closeHttpServer, listenOnLoopback };
