import groupBy from 'lodash-es/groupBy.js';
import { v4 as generateUuid } from 'uuid';
import { signInClient } from '../backend/client.js';
import { createLockOperator } from '../backend/lockOperator.js';
import { listDemoCodes, listDemoPermissions } from './demoAccess.js';
import { DEMO_MEMBERS, DEMO_ORGANIZATION_NAME, DEMO_PEOPLE } from './demoPeople.js';
import { DEMO_LOCKS, DEMO_SITES } from './demoSites.js';

// Calls run one at a time: the emulator starts another process for each concurrent call.

const signInMembers = async ({ radio, clock }) => {
  const orgId = generateUuid();
  const operators = {};
  for (const [person, account] of Object.entries(DEMO_MEMBERS)) {
    const client = await signInClient(account);
    operators[person] = createLockOperator({ client, orgId, radio, clock });
  }
  return operators;
};

const createTeam = async ({ dana: owner, ...invitedOperators }) => {
  await owner.callFunction('createOrganization', { name: DEMO_ORGANIZATION_NAME });

  const invitees = Object.values(DEMO_PEOPLE).filter(person => person !== DEMO_PEOPLE.dana);
  for (const [role, people] of Object.entries(groupBy(invitees, 'role'))) {
    const emails = people.map(person => person.email);
    await owner.callFunction('inviteMembers', { requestId: generateUuid(), emails, role });
  }
  for (const operator of Object.values(invitedOperators)) {
    await operator.callFunction('answerInvite', { isAccepted: true });
  }
};

const createSitesAndLocks = async manager => {
  const siteIds = {};
  for (const [site, fields] of Object.entries(DEMO_SITES)) {
    siteIds[site] = generateUuid();
    await manager.callFunction('saveSite', { siteId: siteIds[site], ...fields });
  }

  const lockIds = {};
  for (const [lock, { site, name, serial, photoScene }] of Object.entries(DEMO_LOCKS)) {
    const photoRequired = photoScene !== null;
    lockIds[lock] = await manager.pairLock({ serial, name, siteId: siteIds[site], photoRequired });
    await manager.syncLock(lockIds[lock]);
  }
  return lockIds;
};

/** Creates the team, sites, locks, permissions and codes. Temporary access covers `period`. */
const seedOrganization = async (simulation, period) => {
  const operators = await signInMembers(simulation);
  const manager = operators.dana;
  await createTeam(operators);
  const lockIds = await createSitesAndLocks(manager);

  for (const { person, locks, schedule } of listDemoPermissions(period)) {
    await manager.callFunction('createPermissions', {
      requestId: generateUuid(),
      userIds: [operators[person].userId],
      lockIds: locks.map(lock => lockIds[lock]),
      schedule,
    });
  }

  const codeDigits = {};
  for (const { person, lock, label, schedule } of listDemoCodes(period)) {
    const { digits } = await manager.callFunction('createCode', {
      codeId: generateUuid(),
      lockId: lockIds[lock],
      assignedUserId: operators[person].userId,
      digitCount: 8,
      label,
      schedule,
    });
    codeDigits[lock] = digits;
    await manager.syncLock(lockIds[lock]);
  }

  return { operators, lockIds, codeDigits };
};

export { seedOrganization };
