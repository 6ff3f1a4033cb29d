import { context } from 'esbuild';
import once from 'lodash-es/once.js';

const BUILD_OPTIONS = {
  bundle: true,
  write: false,
  logLevel: 'error',
  jsx: 'automatic',
  alias: { 'react-native': 'react-native-web' },
  // The .web extensions select libraries' own browser builds. The app has no such files.
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
  loader: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'dataurl' },
  external: ['node:async_hooks'],
  banner: { js: 'globalThis.process = { env: {} };' },
};

const getDefinitions = isProduction => ({
  __DEV__: String(!isProduction),
  global: 'globalThis',
  'process.env.NODE_ENV': isProduction ? '"production"' : '"development"',
  'process.env.EXPO_OS': '"web"',
});

/**
 * `buildScript` rebuilds incrementally, or builds only once with `isProduction`. After a build
 * error, its script displays the error.
 */
const createBundler = async (entryPath, { isProduction = false } = {}) => {
  const buildContext = await context({
    ...BUILD_OPTIONS,
    entryPoints: [entryPath],
    define: getDefinitions(isProduction),
  });

  const buildScript = async () => {
    try {
      const { outputFiles } = await buildContext.rebuild();
      return outputFiles[0].text;
    } catch (error) {
      return `document.body.innerText = ${JSON.stringify(error.message)};`;
    }
  };

  return {
    buildScript: isProduction ? once(buildScript) : buildScript,
    dispose: () => buildContext.dispose(),
  };
};

export { createBundler };
