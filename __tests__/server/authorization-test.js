import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import zipObject from 'lodash-es/zipObject.js';

import { generateKeyPair } from '../../functions/protocol/pairing.js';
import {
  ALWAYS_ON,
  CHICAGO_SITE,
  createTestOrganization,
  requestTransfer,
} from '../../mocks/server/testOrganization.js';
import { createJpegBase64, fetchPhoto, requestIdToken } from '../../mocks/server/testPhotos.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

jest.mock('firebase-functions/logger');

const CALLER_NAMES = [
  'anonymous',
  'nonMember',
  'otherManager',
  'removedMember',
  'visitor',
  'worker',
];

// Each row lists the outcome for each of CALLER_NAMES.
const OUTSIDER_OUTCOMES = ['signInNeeded', 'notMember', 'notMember', 'notMember'];
const buildMemberRow = outcome => [...OUTSIDER_OUTCOMES, outcome, outcome];
const buildSignedInRow = outcome => ['signInNeeded', outcome, outcome, outcome, outcome, outcome];
const MANAGER_ROW = buildMemberRow('managerOnly');

const EXPECTED_OUTCOMES = {
  answerInvite: ['signInNeeded', 'inviteNotFound', 'inviteNotFound', 'inviteNotFound', 'ok', 'ok'],
  answerTransfer: buildMemberRow('transferNotFound'),
  cancelInvite: MANAGER_ROW,
  changeMemberRole: MANAGER_ROW,
  confirmLockReset: MANAGER_ROW,
  createCode: MANAGER_ROW,
  createOrganization: buildSignedInRow('idInUse'),
  createPermissions: MANAGER_ROW,
  deleteSite: MANAGER_ROW,
  exportEvents: MANAGER_ROW,
  getAccount: buildSignedInRow('ok'),
  getEvent: buildMemberRow('eventNotFound'),
  getPhoto: buildMemberRow('photoNotFound'),
  getSnapshot: buildMemberRow('ok'),
  inviteMembers: MANAGER_ROW,
  listCodes: MANAGER_ROW,
  listEvents: buildMemberRow('ok'),
  listHolderPeriods: MANAGER_ROW,
  listMembers: MANAGER_ROW,
  listPermissions: MANAGER_ROW,
  listTransferRecipients: buildMemberRow('notHolder'),
  pairLock: MANAGER_ROW,
  reassignLock: MANAGER_ROW,
  removeMember: MANAGER_ROW,
  requestTransfer: buildMemberRow('notHolder'),
  resendInvite: MANAGER_ROW,
  retireLock: MANAGER_ROW,
  revokeCode: MANAGER_ROW,
  revokePermission: MANAGER_ROW,
  saveLock: MANAGER_ROW,
  saveSite: MANAGER_ROW,
  signLockClock: buildMemberRow('ok'),
  updatePermission: MANAGER_ROW,
  uploadEvents: buildMemberRow('ok'),
  uploadPhoto: buildSignedInRow('attemptNotFound'),
  withdrawTransfer: buildMemberRow('transferNotFound'),
};

// These end the caller's membership, so each gets an organization of its own.
const DESTRUCTIVE_OUTCOMES = {
  deleteAccount: ['signInNeeded', 'ok', 'lastManager', 'ok', 'ok', 'ok'],
  leaveOrganization: ['signInNeeded', 'notMember', 'notMember', 'ok', 'ok', 'ok'],
};

const server = setUpTestServer();

/** An organization in which a third member holds the lock, and a valid input for each function. */
const createScenario = async () => {
  const organization = await createTestOrganization(server);
  const { orgId, siteId, lock, lockId, manager } = organization;
  const holder = await organization.addPermittedWorker('Alice');
  const callers = {
    anonymous: null,
    nonMember: organization.createUser('Nina'),
    otherManager: (await createTestOrganization(server)).manager,
    removedMember: await organization.addMember('Rita', 'manager'),
    visitor: await organization.addMember('Victor', 'visitor'),
    worker: await organization.addPermittedWorker('Walter'),
  };
  await manager.callFunction('removeMember', { userId: callers.removedMember.userId });
  await organization.inviteMembers(['ivan@example.com']);
  const invite = (await organization.listMembers()).find(({ status }) => status === 'invited');
  const unlock = { ...lock.recordUnlock(holder), hasPhoto: true };
  const photo = { eventId: unlock.id, jpegBase64: await createJpegBase64() };
  await holder.uploadItems(unlock);
  await holder.callFunction('uploadPhoto', photo);
  const [event] = await manager.listEvents();
  const { codeId } = await organization.addCode();
  const { userId, permissionId } = holder;

  // Each schema keeps the fields that it knows.
  const commonInput = {
    ...CHICAGO_SITE,
    ...photo,
    siteId,
    lockId,
    userId,
    permissionId,
    codeId,
    membershipId: invite.id,
    lockIds: [lockId],
    userIds: [userId],
    toUserId: userId,
    requestId: randomUUID(),
    role: 'manager',
    emails: ['new@example.com'],
    isAccepted: true,
    schedule: ALWAYS_ON,
    label: 'Deliveries',
    note: 'Went home',
    photoRequired: false,
    challenge: 'AAAA',
    serial: 'YK-7',
    lockPublicKey: generateKeyPair().publicKey,
    transferId: await requestTransfer(holder, manager, lockId),
    items: [lock.buildStatus()],
  };
  const inputOverrides = {
    getEvent: { eventId: event.id },
    listPermissions: { userId: null },
    requestTransfer: { transferId: randomUUID() },
  };
  const getInput = functionName => ({ ...commonInput, ...inputOverrides[functionName] });
  return { orgId, callers, holder, getInput, photoUrl: event.photoUrl };
};

const getPhotoOutcome = async (photoUrl, caller) => {
  const { status, body } = await fetchPhoto(
    server,
    photoUrl,
    caller && (await requestIdToken(server, caller)),
  );
  return status === 200 ? 'ok' : JSON.parse(body).error.details.reason;
};

/** 'ok', or the reason why the call or its one uploaded item was refused. */
const getOutcome = ({ orgId, getInput, photoUrl }, functionName, caller) => {
  if (functionName === 'getPhoto') {
    return getPhotoOutcome(photoUrl, caller);
  }
  const data = { ...getInput(functionName), orgId };
  const response = caller
    ? caller.callFunction(functionName, data)
    : server.functions[functionName].run({ data });
  return response.then(
    ({ results }) => results?.[0].reason ?? 'ok',
    error => error.details?.reason ?? error,
  );
};

const expectOutcomes = async (testScenario, functionName, expectedRow) => {
  const outcomes = {};
  for (const callerName of CALLER_NAMES) {
    outcomes[callerName] = await getOutcome(
      testScenario,
      functionName,
      testScenario.callers[callerName],
    );
  }
  expect(outcomes).toEqual(zipObject(CALLER_NAMES, expectedRow));
};

let scenario;

beforeAll(async () => {
  scenario = await createScenario();
});

test('every function that a client can reach has a row', () => {
  const reachableNames = Object.entries(server.functions)
    .filter(([, { __endpoint: endpoint }]) => endpoint.callableTrigger || endpoint.httpsTrigger)
    .map(([name]) => name);

  expect(Object.keys({ ...EXPECTED_OUTCOMES, ...DESTRUCTIVE_OUTCOMES }).sort()).toEqual(
    reachableNames.sort(),
  );
});

test.each(Object.entries(EXPECTED_OUTCOMES))(
  '%s gives each caller their outcome',
  async (functionName, row) => {
    await expectOutcomes(scenario, functionName, row);
  },
);

test.each(Object.entries(DESTRUCTIVE_OUTCOMES))(
  '%s gives each caller their own outcome',
  async (functionName, row) => {
    await expectOutcomes(await createScenario(), functionName, row);
  },
);

test.each([
  ['answerTransfer', 'transferNotFound'],
  ['changeMemberRole', 'memberNotFound'],
  ['confirmLockReset', 'lockNotFound'],
  ['createCode', 'lockNotFound'],
  ['createPermissions', 'lockNotFound'],
  ['deleteSite', 'siteNotFound'],
  ['getEvent', 'eventNotFound'],
  ['listCodes', 'lockNotFound'],
  ['listHolderPeriods', 'lockNotFound'],
  ['listTransferRecipients', 'lockNotFound'],
  ['reassignLock', 'lockNotFound'],
  ['removeMember', 'memberNotFound'],
  ['requestTransfer', 'lockNotFound'],
  ['resendInvite', 'inviteNotFound'],
  ['retireLock', 'lockNotFound'],
  ['revokeCode', 'codeNotFound'],
  ['revokePermission', 'permissionNotFound'],
  ['saveLock', 'lockNotFound'],
  ['signLockClock', 'lockNotFound'],
  ['updatePermission', 'permissionNotFound'],
  ['withdrawTransfer', 'transferNotFound'],
])("%s finds no foreign id in a manager's own organization", async (functionName, reason) => {
  const { callers, getInput } = scenario;

  await expectRefusal(
    callers.otherManager.callFunction(functionName, getInput(functionName)),
    reason,
  );
});

test('a worker can fetch the photo that they took', async () => {
  expect(await getPhotoOutcome(scenario.photoUrl, scenario.holder)).toBe('ok');
});

test('a refusal is logged without its input', async () => {
  const { worker } = scenario.callers;
  await getOutcome(scenario, 'uploadPhoto', worker);

  expect(logger.info).toHaveBeenLastCalledWith('Request refused', {
    functionName: 'uploadPhoto',
    userId: worker.userId,
    reason: 'attemptNotFound',
  });
});
