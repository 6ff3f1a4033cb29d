import { once } from 'node:events';

import { WebSocket, WebSocketServer } from 'ws';

import { createRemoteRadio, serveRadio } from '../../dev/simulator/radioSocket.js';
import { EVENT_ID, createPhone, setUpPairedLock } from '../../mocks/lockFixture.js';

const EVENT = { eventId: EVENT_ID };

// Node 20 has no WebSocket of its own.
global.WebSocket = WebSocket;

let fixture, server, url, firstPhone, secondPhone;

beforeEach(async () => {
  fixture = await setUpPairedLock();
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', webSocket => serveRadio(fixture.radio, webSocket));
  await once(server, 'listening');
  url = `ws://127.0.0.1:${server.address().port}`;
  firstPhone = createPhone({ radio: createRemoteRadio(url) });
  secondPhone = createPhone({ radio: createRemoteRadio(url) });
});

afterEach(async () => {
  await firstPhone.manager.destroy();
  await secondPhone.manager.destroy();
  server.close();
  await once(server, 'close');
});

test('two remote phones reach the same lock', async () => {
  await firstPhone.transport.unlock(fixture.target, EVENT);
  firstPhone.transport.disconnectAll();

  const status = await secondPhone.transport.getStatus(fixture.createTarget({ userId: 'ben' }));

  expect(status).toMatchObject({ state: 'unlocked', userId: 'ana' });
});

test('a phone whose socket closes frees the lock', async () => {
  await firstPhone.transport.connectToLock(fixture.target);

  const webSockets = [...server.clients];
  webSockets.forEach(webSocket => webSocket.terminate());
  await Promise.all(webSockets.map(webSocket => once(webSocket, 'close')));

  expect(fixture.lock.getState().isConnected).toBe(false);
});

test('an invalid request closes its socket', async () => {
  const webSocket = new WebSocket(url);
  await once(webSocket, 'open');

  webSocket.send('not JSON');

  const [closeCode] = await once(webSocket, 'close');
  expect(closeCode).toBe(1007);
});
