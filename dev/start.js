import { PREVIEW_PORT } from './addresses.js';
import { watchFunctions } from './backend/functionsWatcher.js';
import { startScheduler } from './backend/scheduledFunctions.js';
import { linkServerClock } from './backend/serverClock.js';
import { startBackend } from './backend/startBackend.js';
import { waitForever } from './fakes/delay.js';
import { assertPortsFree } from './prerequisites.js';
import { startPreviewServer } from './preview/previewServer.js';
import { createSimulation } from './preview/simulation.js';
import { runScript } from './runScript.js';
import { SIMULATED_SERIALS } from './seed/demoSites.js';
import { seedDemo } from './seed/seedDemo.js';

await runScript(async addCleanup => {
  await assertPortsFree({ preview: PREVIEW_PORT });
  await startBackend(addCleanup);

  console.log('Creating the demo organization…');
  const simulation = createSimulation(SIMULATED_SERIALS);
  await seedDemo(simulation);

  addCleanup(linkServerClock(simulation.clock));
  addCleanup(startScheduler(simulation.clock));
  addCleanup(watchFunctions());

  const preview = await startPreviewServer(simulation, PREVIEW_PORT);
  addCleanup(preview.stop);
  console.log(`Yardkey is running at ${preview.url} (Ctrl-C stops it)`);

  await waitForever();
});
