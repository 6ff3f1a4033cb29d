import { onCall } from 'firebase-functions/https';
import mapValues from 'lodash-es/mapValues.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { bindToCallerClock } from './requestClock.js';
import { services } from './services.js';

const { firestore } = services;

// Scheduled functions find their work with collection group queries.
const limitToOrganization = orgId =>
  Object.assign(Object.create(firestore), {
    collectionGroup: name => firestore.collection(`organizations/${orgId}/${name}`),
  });

const runScheduledFunction = ({ name, now, orgId }) =>
  createFunctions({
    ...services,
    clock: { getNow: () => now },
    firestore: orgId ? limitToOrganization(orgId) : firestore,
  })[name].run({});

const devFunctions = {
  ...mapValues(createFunctions(services), bindToCallerClock),
  runScheduledFunction: onCall(request => runScheduledFunction(request.data)),
};

// The emulator loads this module with require(), which returns the export of this name.
export { devFunctions as 'module.exports' };
