import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import pick from 'lodash-es/pick.js';
import { AUTH_ORIGIN, BACKEND_PORTS, FUNCTIONS_ORIGIN, HOST } from '../addresses.js';
import { closeHttpServer, listenOnLoopback } from '../loopbackServer.js';
import { createDeviceFetch } from './fakeNetwork.js';

const startHttpProxy = async (device, origin) => {
  const sendRequest = createDeviceFetch(device, fetch);

  const forwardRequest = async (request, response) => {
    const upstreamResponse = await sendRequest(`${origin}${request.url}`, {
      method: request.method,
      headers: pick(request.headers, ['authorization', 'content-type']),
      body: request.method === 'POST' ? await buffer(request) : null,
    });
    const body = Buffer.from(await upstreamResponse.arrayBuffer());
    const contentType = upstreamResponse.headers.get('content-type') ?? 'text/plain';
    response.writeHead(upstreamResponse.status, { 'Content-Type': contentType }).end(body);
  };

  const server = http.createServer((request, response) => {
    // A reset connection is how the client sees a network failure.
    forwardRequest(request, response).catch(() => response.destroy());
  });

  return { port: await listenOnLoopback(server), stop: () => closeHttpServer(server) };
};

const startTcpProxy = async (device, upstreamPort) => {
  const sockets = new Set();
  const closeSockets = () => sockets.forEach(socket => socket.destroy());

  const server = net.createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());

    const { networkMode } = device.getState();
    if (networkMode === 'online') {
      const upstreamSocket = net.connect({ host: HOST, port: upstreamPort, noDelay: true });
      pipeline(socket, upstreamSocket, socket, () => upstreamSocket.destroy());
    } else if (networkMode !== 'silent') {
      socket.destroy();
    }
  });
  const unsubscribe = device.subscribeToValue(state => state.networkMode, closeSockets);

  const stop = () => {
    unsubscribe();
    server.close();
    closeSockets();
  };

  return { port: await listenOnLoopback(server), stop };
};

/**
 * Puts a proxy that obeys the network state of `device` in front of each emulator, so that other
 * clients in the process are unaffected. Firestore uses gRPC in Node, hence its TCP proxy.
 */
const startNetworkProxy = async device => {
  const auth = await startHttpProxy(device, AUTH_ORIGIN);
  const functions = await startHttpProxy(device, FUNCTIONS_ORIGIN);
  const firestore = await startTcpProxy(device, BACKEND_PORTS.firestore);

  return {
    ports: { auth: auth.port, functions: functions.port, firestore: firestore.port },
    stop: () => Promise.all([auth.stop(), functions.stop(), firestore.stop()]),
  };
};

export { startNetworkProxy };
