import moment from 'moment-timezone';
import { v4 as createUuid } from 'uuid';

import { signInClient } from '../../dev/backend/client.js';
import { createLockOperator } from '../../dev/backend/lockOperator.js';
import { linkServerClock } from '../../dev/backend/serverClock.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { getPositionNearSite } from '../../dev/seed/demoSites.js';
import { createRadio } from '../../dev/simulator/radio.js';
import { createSimulatedLock } from '../../dev/simulator/simulatedLock.js';
import { registerCleanup } from './cleanup.js';

const SITE = {
  name: 'Riverside Tower',
  addressText: '12 River Road',
  lat: 41.8781,
  lng: -87.6298,
  radiusM: 200,
  closingTime: '17:00',
};

const TUESDAY_MORNING = '2027-01-12T08:00';

const ALWAYS_ON = { type: 'alwaysOn' };

const WEEKDAY_HOURS = {
  type: 'recurring',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '07:00',
  endTime: '17:00',
};

const parseSiteTime = text => moment.tz(text, 'America/Chicago').valueOf();

const createPosition = (distanceM, accuracyM = 10) => ({
  ...getPositionNearSite(SITE, distanceM),
  accuracyM,
});

/** A radio, and a clock shared by the server, locks and phones of one test. */
const createScenario = () => {
  const domain = `${createUuid()}.example`;
  const clock = createFakeClock();
  const radio = createRadio();
  clock.setNow(parseSiteTime(TUESDAY_MORNING));
  registerCleanup(linkServerClock(clock, domain));

  const createAccount = displayName => ({
    displayName,
    email: `${displayName.toLowerCase().replace(/[^a-z]/g, '')}@${domain}`,
  });

  const addUnpairedLock = serial => {
    const hardware = createSimulatedLock({ serial, clock });
    radio.addLock(hardware);
    registerCleanup(hardware.dispose);
    return hardware;
  };

  const setSiteTime = text => clock.setNow(parseSiteTime(text));

  return { domain, clock, radio, createAccount, addUnpairedLock, setSiteTime };
};

/**
 * North Yard, with the manager Mia, the site Riverside Tower and the lock Main Gate. Its people act
 * through the real functions and transport, as if from other phones.
 */
const createOrganization = async (scenario = createScenario(), name = 'North Yard') => {
  const { clock, radio } = scenario;
  const orgId = createUuid();

  const createPerson = async displayName => {
    const account = scenario.createAccount(displayName);
    const client = await signInClient(account);
    return { ...createLockOperator({ client, orgId, radio, clock }), account };
  };

  const manager = await createPerson('Mia');
  await manager.callFunction('createOrganization', { name });

  const addSite = async fields => {
    const siteId = createUuid();
    await manager.callFunction('saveSite', { ...SITE, ...fields, siteId });
    return siteId;
  };

  const siteId = await addSite();

  const addLock = async fields => {
    const hardware = scenario.addUnpairedLock(`YK-${createUuid().slice(0, 6)}`);
    const id = await manager.pairLock({ serial: hardware.serial, siteId, ...fields });
    return { id, hardware };
  };

  const invitePerson = ({ email }, role = 'worker') =>
    manager.callFunction('inviteMembers', { requestId: createUuid(), emails: [email], role });

  const addMember = async (displayName, role) => {
    const person = await createPerson(displayName);
    await invitePerson(person.account, role);
    await person.callFunction('answerInvite', { isAccepted: true });
    return person;
  };

  const gate = await addLock({ name: 'Main Gate' });

  const grantAccess = (person, schedule = ALWAYS_ON, lock = gate) =>
    manager.callFunction('createPermissions', {
      requestId: createUuid(),
      userIds: [person.userId],
      lockIds: [lock.id],
      schedule,
    });

  const addWorker = async (displayName, schedule, lock) => {
    const worker = await addMember(displayName);
    await grantAccess(worker, schedule, lock);
    return worker;
  };

  const listPermissions = async ({ userId }) =>
    (await manager.callFunction('listPermissions', { userId })).permissions;

  const addCode = async ({ userId }) => {
    const codeId = createUuid();
    const fields = { label: 'Delivery', assignedUserId: userId, schedule: ALWAYS_ON };
    const { digits } = await manager.callFunction('createCode', {
      ...fields,
      codeId,
      lockId: gate.id,
    });
    return { codeId, digits };
  };

  /** Oldest first. */
  const listEvents = async () => (await manager.callFunction('listEvents')).events.reverse();

  const readServerLock = async ({ id } = gate) =>
    (await manager.callFunction('getSnapshot')).locks.find(lock => lock.id === id);

  return {
    ...scenario,
    orgId,
    siteId,
    manager,
    gate,
    addCode,
    addLock,
    addMember,
    addSite,
    addWorker,
    grantAccess,
    invitePerson,
    listEvents,
    listPermissions,
    readServerLock,
  };
};

export {
  ALWAYS_ON,
  createOrganization,
  createPosition,
  createScenario,
  parseSiteTime,
  WEEKDAY_HOURS,
};
