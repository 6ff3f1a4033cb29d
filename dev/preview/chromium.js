import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const findExecutable = () =>
  process.env.CHROMIUM_PATH ??
  EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);

/** Launches the installed Chromium, headless and without access to any host name. */
const launchChromium = () => {
  const executablePath = findExecutable();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
};

export { launchChromium };
