import { spawnSync } from 'node:child_process';
import { createServer } from 'node:http';
import { closeHttpServer, listenOnLoopback } from '../../dev/loopbackServer.js';
import { assertPortsFree, assertPrerequisites } from '../../dev/prerequisites.js';

const SUPPORTED_TOOLS = { nodeVersion: '20.19.4', javaVersion: '17.0.15', hasFirebaseCli: true };

describe('prerequisites', () => {
  test.each([{}, { nodeVersion: '20.100.0' }, { nodeVersion: '24.3.0' }, { javaVersion: '21' }])(
    'supported tools pass: %j',
    tools => {
      expect(() => assertPrerequisites({ ...SUPPORTED_TOOLS, ...tools })).not.toThrow();
    },
  );

  test.each([
    [{ nodeVersion: '20.9.0' }, 'Node.js 20.9.0 is too old. Install 20.19.4 or later.'],
    [{ javaVersion: '1.8.0' }, 'Java 1.8.0 is too old. Install 17 or later.'],
    [{ hasFirebaseCli: false }, 'The Firebase CLI is not on PATH. Install it with: npm install -g'],
  ])('the message for %j says what to install', (tools, expectedMessage) => {
    expect(() => assertPrerequisites({ ...SUPPORTED_TOOLS, ...tools })).toThrow(expectedMessage);
  });

  test('without Java, the script prints one line and fails', () => {
    const result = spawnSync(process.execPath, ['dev/runTests.js'], {
      env: { PATH: '' },
      encoding: 'utf8',
    });

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.\n',
    });
  });
});

describe('ports', () => {
  const server = createServer();
  let port;

  beforeEach(async () => {
    port = await listenOnLoopback(server);
  });

  afterEach(() => closeHttpServer(server));

  test('the message for a busy port names the port and its server', async () => {
    await expect(assertPortsFree({ firestore: port })).rejects.toThrow(
      `Port ${port} (firestore) is in use. Stop the process that listens on it, then try again.`,
    );
  });

  test('a free port is still free after the check', async () => {
    await closeHttpServer(server);

    await assertPortsFree({ firestore: port });

    await expect(listenOnLoopback(server, port)).resolves.toBe(port);
  });
});
