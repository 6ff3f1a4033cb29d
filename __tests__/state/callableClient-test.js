import http from 'node:http';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { HOST } from '../../dev/addresses.js';
import { closeHttpServer, listenOnLoopback } from '../../dev/loopbackServer.js';
import { createCallableClient } from '../../src/firebase/callableClient.js';

const auth = { authStateReady: async () => {}, currentUser: { uid: 'ana' } };

let app;
let server;
let handleRequest;
let callFunction;

beforeEach(async () => {
  handleRequest = jest.fn();
  server = http.createServer(handleRequest);
  app = initializeApp({ projectId: 'demo-callable-client' });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, HOST, await listenOnLoopback(server));
  ({ callFunction } = createCallableClient({ auth, functions }));
});

afterEach(() => Promise.all([deleteApp(app), closeHttpServer(server)]));

const respondWith = (status, body) =>
  handleRequest.mockImplementation((_request, response) => response.writeHead(status).end(body));

const buildErrorBody = (status, reason) =>
  JSON.stringify({ error: { status, details: { reason } } });

test("the server's 403 is a refusal with its reason", async () => {
  respondWith(403, buildErrorBody('PERMISSION_DENIED', 'notMember'));

  await expect(callFunction('uploadEvents', {})).rejects.toMatchObject({
    reason: 'notMember',
    details: { isForbidden: true },
  });
});

test.each([
  ["a proxy's 403", 403, '<h1>Forbidden</h1>'],
  ['a captive portal', 200, '<h1>Guest Wi-Fi</h1>'],
  ['a request that lost its token', 401, buildErrorBody('UNAUTHENTICATED', 'signInNeeded')],
])('%s counts as unreachable, so the caller retries', async (_name, status, body) => {
  respondWith(status, body);

  await expect(callFunction('uploadEvents', {})).rejects.toMatchObject({
    reason: 'serverUnreachable',
  });
});

test("a call for another user is not sent under the current user's token", async () => {
  await expect(callFunction('uploadEvents', {}, { userId: 'ben' })).rejects.toMatchObject({
    reason: 'signInNeeded',
  });

  expect(handleRequest).not.toHaveBeenCalled();
});
