import { context } from 'esbuild';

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
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
    'process.env.EXPO_OS': '"web"',
  },
  banner: { js: 'globalThis.process = { env: {} };' },
};

/** `buildScript` rebuilds incrementally. After a build error, its script displays the error. */
const createBundler = async entryPath => {
  const buildContext = await context({ ...BUILD_OPTIONS, entryPoints: [entryPath] });

  const buildScript = async () => {
    try {
      const { outputFiles } = await buildContext.rebuild();
      return outputFiles[0].text;
    } catch (error) {
      return `document.body.innerText = ${JSON.stringify(error.message)};`;
    }
  };

  return { buildScript, dispose: () => buildContext.dispose() };
};

export { createBundler };
