import { createRadio } from '../../dev/simulator/radio.js';
import { createSimulatedLock } from '../../dev/simulator/simulatedLock.js';
import { createPhone } from '../lockFixture.js';
import { createTestOrganization } from '../server/testOrganization.js';
import { createOracle } from './oracle.js';
import { createRequestQueue } from './requestQueue.js';
import { createSimulatedPhone } from './simulatedPhone.js';

const LOCKS = [
  { serial: 'YK-2001', name: 'Tool container', photoRequired: true },
  { serial: 'YK-2002', name: 'Fuel cage', photoRequired: true },
  { serial: 'YK-2003', name: 'Side gate', photoRequired: false },
];

const WORKER_NAMES = ['Ana', 'Ben', 'Carla', 'Dmitri'];

// Indexes into the users, of whom the manager is the first. Ana also uses the shared phone.
const USER_INDEXES_BY_PHONE = [[0], [1], [2], [3, 4, 1]];

const LOCK_COUNT = LOCKS.length;
const USER_COUNT = WORKER_NAMES.length + 1;
const PHONE_COUNT = USER_INDEXES_BY_PHONE.length;

const installLock = async ({ organization, radio, clock }, { serial, ...fields }) => {
  const lock = createSimulatedLock({ serial, clock });
  radio.addLock(lock);
  const { manager: bleManager, transport } = createPhone({ radio });
  const { lockId } = await transport.pair(serial, lockPublicKey =>
    organization.manager.callFunction('pairLock', { serial, lockPublicKey }),
  );
  await bleManager.destroy();
  await organization.saveLock(lockId, fields);
  return { ...lock, ...fields, lockId };
};

/** A new organization in which every worker may open every lock, and every phone is signed in. */
const createJobsite = async server => {
  const { clock } = server;
  const organization = await createTestOrganization(server);
  const radio = createRadio();
  const oracle = createOracle();

  const locks = [];
  for (const fields of LOCKS) {
    locks.push(await installLock({ organization, radio, clock }, fields));
  }
  locks.forEach(oracle.watchLock);

  const users = [organization.manager];
  for (const name of WORKER_NAMES) {
    const uid = `${name}-${organization.orgId}`;
    const worker = await organization.addMember(name, 'worker', { uid });
    await organization.addPermission(worker, { lockIds: locks.map(({ lockId }) => lockId) });
    users.push(worker);
  }

  const effects = [];
  const recordEffect = name => effects.push(name);
  const requestQueue = createRequestQueue({ onSuccess: oracle.recordServerCall });
  const phones = [];
  for (const userIndexes of USER_INDEXES_BY_PHONE) {
    const phoneUsers = userIndexes.map(index => users[index]);
    const phone = createSimulatedPhone({
      users: phoneUsers,
      clock,
      radio,
      requestQueue,
      recordEffect,
    });
    await phone.openAppAs(phone.getUser());
    phones.push(phone);
  }

  return {
    server,
    manager: organization.manager,
    locks,
    users,
    phones,
    oracle,
    requestQueue,
    effects,
    recordEffect,
    // { codeId, lock, userId, digits } of each code whose digits reached the manager.
    codes: [],
    // Everyone whom the manager has tried to remove, in order.
    removedUsers: [],
  };
};

export { createJobsite, LOCK_COUNT, PHONE_COUNT, USER_COUNT };
