import { readdirSync, utimesSync, watch } from 'node:fs';
import { join } from 'node:path';

const listSourceDirectories = directory => [
  directory,
  ...readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isDirectory() && entry.name !== 'node_modules')
    .flatMap(entry => listSourceDirectories(join(directory, entry.name))),
];

// The emulator watches only dev/functions, and reloads when a file's modification time changes.
const reloadFunctions = () => utimesSync('dev/functions/index.js', new Date(), new Date());

/** Reloads the functions when a file in functions/ changes. Returns a function that stops it. */
const watchFunctions = () => {
  const watchers = listSourceDirectories('functions').map(directory =>
    watch(directory, reloadFunctions),
  );
  return () => watchers.forEach(watcher => watcher.close());
};

export { watchFunctions };
