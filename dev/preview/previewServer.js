import { createServer } from 'node:http';
import express from 'express';
import { WebSocketServer } from 'ws';
import { HOST } from '../addresses.js';
import { closeHttpServer, listenOnLoopback } from '../loopbackServer.js';
import { renderSitePhoto } from '../seed/sitePhoto.js';
import { serveRadio } from '../simulator/radioSocket.js';
import { createBundler } from './bundler.js';
import { createPanelApi } from './panelApi.js';

const serveClock = (clock, socket) => {
  const sendOffset = () => socket.send(String(clock.getOffset()));
  sendOffset();
  socket.on('close', clock.subscribe(sendOffset));
};

const serveScript = bundler => async (_request, response) =>
  response.type('js').send(await bundler.buildScript());

/** Serves the dev panel at / and the phone at /phone. Without `port` it selects a free one. */
const startPreviewServer = async (simulation, port, bundlerOptions) => {
  const phoneBundler = await createBundler('dev/browser/phoneEntry.js', bundlerOptions);
  const panelBundler = await createBundler('dev/browser/panelEntry.js');
  const cameraJpegBase64 = await renderSitePhoto('gate', 0);

  const app = express();
  app.use(express.static('dev/browser/public', { extensions: ['html'] }));
  app.get('/phone.js', serveScript(phoneBundler));
  app.get('/panel.js', serveScript(panelBundler));
  app.get('/camera', (_request, response) => response.json({ cameraJpegBase64 }));
  app.use('/api', createPanelApi(simulation));

  const server = createServer(app);
  const socketServer = new WebSocketServer({ server });
  // Expo's runtime opens sockets to other paths, expecting Metro. They stay open and unused.
  socketServer.on('connection', (socket, request) => {
    socket.on('error', () => socket.terminate());
    if (request.url === '/clock') {
      serveClock(simulation.clock, socket);
    } else if (request.url === '/radio') {
      serveRadio(simulation.radio, socket);
    }
  });

  return {
    url: `http://${HOST}:${await listenOnLoopback(server, port)}`,
    stop: async () => {
      socketServer.clients.forEach(socket => socket.terminate());
      await Promise.all([closeHttpServer(server), phoneBundler.dispose(), panelBundler.dispose()]);
    },
  };
};

export { startPreviewServer };
