import { spawnSync } from 'node:child_process';
import { createServer } from 'node:http';
import which from 'which';
import { closeHttpServer, listenOnLoopback } from './loopbackServer.js';
import { StartupError } from './startupError.js';

const MIN_NODE_VERSION = '20.19.4';
const MIN_JAVA_VERSION = '17';

const isOlderVersion = (version, minVersion) =>
  version.localeCompare(minVersion, 'en', { numeric: true }) < 0;

const detectTools = () => {
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  return {
    nodeVersion: process.versions.node,
    javaVersion: stderr?.match(/version "([\d.]+)/)?.[1] ?? null,
    hasFirebaseCli: which.sync('firebase', { nothrow: true }) !== null,
  };
};

const assertPrerequisites = ({ nodeVersion, javaVersion, hasFirebaseCli } = detectTools()) => {
  if (isOlderVersion(nodeVersion, MIN_NODE_VERSION)) {
    throw new StartupError(
      `Node.js ${nodeVersion} is too old. Install ${MIN_NODE_VERSION} or later.`,
    );
  }
  if (javaVersion === null) {
    throw new StartupError(
      `Java is not on PATH. The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later.`,
    );
  }
  if (isOlderVersion(javaVersion, MIN_JAVA_VERSION)) {
    throw new StartupError(`Java ${javaVersion} is too old. Install ${MIN_JAVA_VERSION} or later.`);
  }
  if (!hasFirebaseCli) {
    throw new StartupError(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
    );
  }
};

/** `ports` maps a server's name to its port. */
const assertPortsFree = async ports => {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer();
    try {
      await listenOnLoopback(server, port);
    } catch (error) {
      if (error.code !== 'EADDRINUSE') {
        throw error;
      }
      throw new StartupError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it, then try again.`,
      );
    }
    await closeHttpServer(server);
  }
};

export { assertPortsFree, assertPrerequisites };
