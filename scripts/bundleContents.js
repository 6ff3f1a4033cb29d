import groupBy from 'lodash-es/groupBy.js';
import orderBy from 'lodash-es/orderBy.js';
import sumBy from 'lodash-es/sumBy.js';

const FORBIDDEN_PATH_PATTERN =
  /^(dev|mocks|scripts|__tests__)\/|^functions\/(?!domain\/|protocol\/)/;

const FORBIDDEN_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'geo-tz',
  'nodemailer',
  'react-native-web',
  'sharp',
];

/** Returns null for the project's own files. */
const getPackageName = modulePath =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? null;

/** Lists a bundle's modules with paths relative to the project root, which Metro writes as "/". */
const listModules = ({ sources, sourcesContent }) =>
  sources.map((source, index) => ({
    path: source.replace(/^\//, ''),
    packageName: getPackageName(source),
    sourceSize: sourcesContent[index]?.length ?? 0,
  }));

/** Returns the paths of the modules that are development or server-only code. */
const findForbiddenModules = sourceMap => {
  const modules = listModules(sourceMap);
  if (!modules.some(({ path }) => path === 'App.js')) {
    throw new Error('sourceMap.sources lacks "/App.js": its paths are not relative to the project');
  }
  return modules
    .filter(({ path, packageName }) =>
      packageName ? FORBIDDEN_PACKAGES.includes(packageName) : FORBIDDEN_PATH_PATTERN.test(path),
    )
    .map(({ path }) => path);
};

const listPackagesBySize = sourceMap => {
  const modulesByPackage = groupBy(
    listModules(sourceMap),
    ({ packageName }) => packageName ?? '(app)',
  );
  const packages = Object.entries(modulesByPackage).map(([name, modules]) => ({
    name,
    sourceSize: sumBy(modules, 'sourceSize'),
  }));
  return orderBy(packages, 'sourceSize', 'desc');
};

export { findForbiddenModules, listPackagesBySize };
