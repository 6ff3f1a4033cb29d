import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import mapValues from 'lodash-es/mapValues.js';

import { createCallable } from './callable.js';
import { accountCallables } from './handlers/accounts.js';
import { codeCallables } from './handlers/codes.js';
import { eventCallables } from './handlers/events.js';
import { holderCallables } from './handlers/holders.js';
import { inviteCallables } from './handlers/invites.js';
import { alertLeftOpenLocks } from './handlers/leftOpenAlerts.js';
import { lockCallables } from './handlers/locks.js';
import { memberCallables } from './handlers/members.js';
import { permissionCallables } from './handlers/permissions.js';
import { photoCallables, servePhoto } from './handlers/photos.js';
import { syncProfileName } from './handlers/profiles.js';
import { siteCallables } from './handlers/sites.js';
import { snapshotCallables } from './handlers/snapshots.js';
import { expireTransfers, transferCallables } from './handlers/transfers.js';
import { uploadCallables } from './handlers/uploads.js';
import { createContext } from './store/context.js';

const REGION = 'us-central1';

const RUNTIME_OPTIONS = { region: REGION, memory: '512MiB', timeoutSeconds: 60, maxInstances: 10 };
const SCHEDULE_OPTIONS = { ...RUNTIME_OPTIONS, timeoutSeconds: 300, maxInstances: 1 };

const CALLABLES = {
  ...accountCallables,
  ...codeCallables,
  ...eventCallables,
  ...holderCallables,
  ...inviteCallables,
  ...lockCallables,
  ...memberCallables,
  ...permissionCallables,
  ...photoCallables,
  ...siteCallables,
  ...snapshotCallables,
  ...transferCallables,
  ...uploadCallables,
};

/**
 * Builds every Cloud Function, keyed by name. `services` holds firestore, auth, clock, photoStore,
 * mailer, getLockKeySecret, getPhotoEndpoint and generateCodeDigits. `secrets` lists the Secret
 * Manager parameters that those services read.
 */
const createFunctions = ({ secrets = [], ...services }) => ({
  ...mapValues(CALLABLES, (definition, name) =>
    createCallable(services, name, definition, { ...RUNTIME_OPTIONS, secrets }),
  ),
  getPhoto: onRequest(RUNTIME_OPTIONS, (request, response) =>
    servePhoto(createContext(services), request, response),
  ),
  expireTransfers: onSchedule({ ...SCHEDULE_OPTIONS, schedule: 'every 1 minutes' }, () =>
    expireTransfers(createContext(services)),
  ),
  alertLeftOpenLocks: onSchedule({ ...SCHEDULE_OPTIONS, schedule: 'every 1 minutes' }, () =>
    alertLeftOpenLocks(createContext(services)),
  ),
  syncProfileName: onDocumentWritten({ ...RUNTIME_OPTIONS, document: 'users/{userId}' }, event =>
    syncProfileName(createContext(services), event),
  ),
});

export { createFunctions, REGION };
