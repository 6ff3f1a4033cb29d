import { findForbiddenModules, listPackagesBySize } from '../../scripts/bundleContents.js';

const buildSourceMap = paths => {
  const sources = ['App.js', ...paths].map(path => `/${path}`);
  return { sources, sourcesContent: sources.map(() => '0123456789') };
};

test.each([
  'dev/phone.js',
  'mocks/libraryMocks.js',
  'functions/index.js',
  'functions/handlers/locks.js',
  'node_modules/firebase-admin/lib/index.js',
])('forbids %s', path => {
  expect(findForbiddenModules(buildSourceMap([path]))).toEqual([path]);
});

test.each([
  'src/native/deviceServices.js',
  'functions/domain/access.js',
  'functions/protocol/credential.js',
  'functions/node_modules/zod/index.js',
  'node_modules/react-native/dev/index.js',
])('allows %s', path => {
  expect(findForbiddenModules(buildSourceMap([path]))).toEqual([]);
});

test('rejects absolute source paths, which would hide a forbidden module', () => {
  const sourceMap = {
    sources: ['/home/yardkey/App.js', '/home/yardkey/dev/phone.js'],
    sourcesContent: [],
  };

  expect(() => findForbiddenModules(sourceMap)).toThrow('not relative to the project');
});

test('sums source sizes by package, largest first', () => {
  const sourceMap = buildSourceMap([
    'node_modules/@noble/hashes/a.js',
    'node_modules/@noble/hashes/b.js',
  ]);

  expect(listPackagesBySize(sourceMap)).toEqual([
    { name: '@noble/hashes', sourceSize: 20 },
    { name: '(app)', sourceSize: 10 },
  ]);
});
