import { randomUUID } from 'node:crypto';

import differenceBy from 'lodash-es/differenceBy.js';

import { pairTestLock } from './testLock.js';
import { createTestUser } from './testUser.js';

const ALWAYS_ON = { type: 'alwaysOn' };

const CHICAGO_SITE = {
  name: 'Riverside',
  addressText: '1 Wacker Dr',
  lat: 41.8781,
  lng: -87.6298,
  radiusM: 200,
  closingTime: '17:00',
};

/** 111 m north of the site's center. */
const ON_SITE_POSITION = { lat: 41.8791, lng: -87.6298, accuracyM: 10 };

/** Creates, through the real functions, an organization with a manager, a site and a lock. */
const createTestOrganization = async server => {
  const orgId = randomUUID();
  const createUser = (name, claims) => createTestUser(server, { orgId, name, ...claims });
  const manager = createUser('Maria');
  await manager.callFunction('createOrganization', { name: 'North Yard' });

  const addSite = async fields => {
    const newSiteId = randomUUID();
    await manager.callFunction('saveSite', { ...CHICAGO_SITE, siteId: newSiteId, ...fields });
    return newSiteId;
  };
  const siteId = await addSite();

  const saveLock = (lockId, fields) =>
    manager.callFunction('saveLock', {
      lockId,
      name: 'Main gate',
      siteId,
      photoRequired: false,
      ...fields,
    });

  const addLock = async fields => {
    const newLock = await pairTestLock(server, manager);
    await saveLock(newLock.lockId, fields);
    return newLock;
  };
  const lock = await addLock();

  const inviteMembers = async (emails, fields) => {
    const input = { requestId: randomUUID(), emails, role: 'worker', ...fields };
    const { results } = await manager.callFunction('inviteMembers', input);
    return results;
  };

  const addMember = async (name, role = 'worker', claims = {}) => {
    const member = createUser(name, claims);
    await inviteMembers([member.email], { role });
    await member.callFunction('answerInvite', { isAccepted: true });
    return member;
  };

  const listPermissions = async filter => {
    const { permissions } = await manager.callFunction('listPermissions', filter);
    return permissions;
  };

  /** Returns the id of the new permission. */
  const addPermission = async ({ userId }, fields) => {
    const earlierPermissions = await listPermissions({ userId });
    await manager.callFunction('createPermissions', {
      requestId: randomUUID(),
      userIds: [userId],
      lockIds: [lock.lockId],
      schedule: ALWAYS_ON,
      ...fields,
    });
    return differenceBy(await listPermissions({ userId }), earlierPermissions, 'id')[0].id;
  };

  /** Adds a worker who may always open the first lock. */
  const addPermittedWorker = async name => {
    const worker = await addMember(name);
    return { ...worker, permissionId: await addPermission(worker) };
  };

  const addCode = async fields => {
    const input = {
      codeId: randomUUID(),
      lockId: lock.lockId,
      label: 'Deliveries',
      schedule: ALWAYS_ON,
      ...fields,
    };
    return { codeId: input.codeId, ...(await manager.callFunction('createCode', input)) };
  };

  const listMembers = async () => {
    const { members } = await manager.callFunction('listMembers');
    return members;
  };

  return {
    orgId,
    siteId,
    lock,
    lockId: lock.lockId,
    manager,
    ref: server.firestore.doc(`organizations/${orgId}`),
    addCode,
    addLock,
    addMember,
    addPermission,
    addPermittedWorker,
    addSite,
    createUser,
    inviteMembers,
    listMembers,
    listPermissions,
    saveLock,
  };
};

/** Asks `recipient` to take over `lockId` from `sender`, and returns the transfer's id. */
const requestTransfer = async (sender, recipient, lockId) => {
  const transferId = randomUUID();
  await sender.callFunction('requestTransfer', { transferId, lockId, toUserId: recipient.userId });
  return transferId;
};

const acceptTransfer = (recipient, transferId, proof = { isLockInRange: true }) =>
  recipient.callFunction('answerTransfer', { transferId, isAccepted: true, ...proof });

/** All 32 subsets of the log's filters. Each matches the manager's use of the first lock today. */
const listFilterCombinations = ({ siteId, lockId, manager: { userId } }) =>
  Object.entries({ siteId, lockId, userId, fromDate: '2027-01-12', toDate: '2027-01-12' }).reduce(
    (subsets, [name, value]) =>
      subsets.flatMap(filters => [filters, { ...filters, [name]: value }]),
    [{}],
  );

export {
  acceptTransfer,
  ALWAYS_ON,
  CHICAGO_SITE,
  createTestOrganization,
  listFilterCombinations,
  ON_SITE_POSITION,
  requestTransfer,
};
