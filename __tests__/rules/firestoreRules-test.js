import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { ORGANIZATION_COLLECTIONS } from '../../functions/store/context.js';
import { readProjectFile } from '../../mocks/projectFiles.js';

const PROFILE_PATH = 'users/maria';
const NOTIFICATION_PATH = 'users/maria/notifications/first';

const PROFILE = {
  displayName: 'Maria',
  email: 'maria@example.com',
  createdAt: 1_800_000_000_000,
  preferences: {
    isBiometricRequired: false,
    notifications: {
      transfers: true,
      overrides: true,
      leftOpen: true,
      lockHealth: true,
      security: true,
    },
  },
};

let environment, databases;

const seedDocument = (path, fields) =>
  environment.withSecurityRulesDisabled(context => setDoc(doc(context.firestore(), path), fields));

const expectDenied = request =>
  expect(request).rejects.toMatchObject({ code: 'permission-denied' });

const expectClosed = async (database, path, fields) => {
  const ref = doc(database, path);
  await expectDenied(getDoc(ref));
  await expectDenied(getDocs(ref.parent));
  await expectDenied(setDoc(doc(ref.parent, 'new'), fields));
  await expectDenied(updateDoc(ref, fields));
  await expectDenied(deleteDoc(ref));
};

beforeAll(async () => {
  // The SDK logs each denied write as a warning.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readProjectFile('firestore.rules') },
  });
  databases = {
    owner: environment.authenticatedContext('maria', { email: PROFILE.email }).firestore(),
    'another user': environment.authenticatedContext('bruno', { email: PROFILE.email }).firestore(),
    'an anonymous caller': environment.unauthenticatedContext().firestore(),
  };
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

describe('creating a profile', () => {
  const createProfile = fields =>
    setDoc(doc(databases.owner, PROFILE_PATH), { ...PROFILE, ...fields });

  test('is open to its owner, who can read it back', async () => {
    await createProfile();

    expect((await getDoc(doc(databases.owner, PROFILE_PATH))).data()).toEqual(PROFILE);
  });

  test.each([
    ['a role', { role: 'manager' }],
    ['a plan', { plan: 'pro' }],
    ["someone else's address", { email: 'bruno@example.com' }],
    ['a blank name', { displayName: '  ' }],
    ['a name of 101 characters', { displayName: 'x'.repeat(101) }],
    ['incomplete preferences', { preferences: { isBiometricRequired: true } }],
  ])('with %s is denied', async (_description, fields) => {
    await expectDenied(createProfile(fields));
  });
});

describe('an existing profile', () => {
  const updateProfile = fields => updateDoc(doc(databases.owner, PROFILE_PATH), fields);

  beforeEach(() => seedDocument(PROFILE_PATH, PROFILE));

  test.each([
    { displayName: 'é'.repeat(100) },
    { 'preferences.isBiometricRequired': true },
    { 'preferences.notifications.leftOpen': false },
  ])("takes its owner's name and preferences (%#)", async fields => {
    await expect(updateProfile(fields)).resolves.toBeUndefined();
  });

  test.each([
    { role: 'manager' },
    { plan: 'pro' },
    { 'preferences.plan': 'pro' },
    { 'preferences.notifications.isManager': true },
    { 'preferences.notifications.leftOpen': 'manager' },
    { email: 'bruno@example.com' },
    { createdAt: 0 },
  ])('denies its owner the update %j', async fields => {
    await expectDenied(updateProfile(fields));
  });

  test('cannot be deleted by its owner, because the server deletes accounts', async () => {
    await expectDenied(deleteDoc(doc(databases.owner, PROFILE_PATH)));
  });

  test.each(['another user', 'an anonymous caller'])('is closed to %s', async callerName => {
    await expectClosed(databases[callerName], PROFILE_PATH, PROFILE);
  });
});

describe('notifications', () => {
  beforeEach(() => seedDocument(NOTIFICATION_PATH, { title: 'Transfer accepted' }));

  test('can be listed by their owner', async () => {
    const { size } = await getDocs(collection(databases.owner, PROFILE_PATH, 'notifications'));

    expect(size).toBe(1);
  });

  test('cannot be written by their owner', async () => {
    const ref = doc(databases.owner, NOTIFICATION_PATH);

    await expectDenied(setDoc(doc(ref.parent, 'new'), { title: 'Forged' }));
    await expectDenied(updateDoc(ref, { title: 'Forged' }));
    await expectDenied(deleteDoc(ref));
  });

  test.each(['another user', 'an anonymous caller'])('are closed to %s', async callerName => {
    await expectClosed(databases[callerName], NOTIFICATION_PATH, { title: 'Forged' });
  });

  test('cannot be queried across users', async () => {
    await expectDenied(getDocs(collectionGroup(databases.owner, 'notifications')));
  });
});

test.each([
  'organizations/northYard',
  ...ORGANIZATION_COLLECTIONS.map(name => `organizations/northYard/${name}/maria`),
  'users/maria/unknown/first',
  'unknown/maria',
])('%s is closed even to a manager', async path => {
  const membership = { userId: 'maria', role: 'manager', status: 'active' };
  await seedDocument('organizations/northYard/memberships/maria', membership);
  await seedDocument(path, membership);

  await expectClosed(databases.owner, path, membership);
});
