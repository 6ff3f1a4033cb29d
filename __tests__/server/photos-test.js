import sharp from 'sharp';

import { MAX_PHOTO_BYTES, MINUTE_MS } from '../../functions/domain/limits.js';
import { toRelayedItem } from '../../mocks/server/testLock.js';
import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import {
  createJpegBase64,
  createNoiseImage,
  fetchPhoto,
  requestIdToken,
} from '../../mocks/server/testPhotos.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, alice, unlock, jpegBase64;

beforeAll(async () => {
  jpegBase64 = await createJpegBase64();
});

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock } = organization);
  alice = await organization.addPermittedWorker('Alice');
  unlock = { ...lock.recordUnlock(alice), hasPhoto: true };
});

const uploadPhoto = (user, photoBase64) =>
  user.callFunction('uploadPhoto', { eventId: unlock.id, jpegBase64: photoBase64 });

const fetchAsManager = async urlField => {
  const [event] = await manager.listEvents();
  return fetchPhoto(server, event[urlField], await requestIdToken(server, manager));
};

describe('after the attempt is uploaded', () => {
  beforeEach(() => alice.uploadItems(unlock));

  test('the full photo is served as it was taken, and not for shared caches', async () => {
    await uploadPhoto(alice, jpegBase64);
    const { body, headers } = await fetchAsManager('photoUrl');

    expect(body.toString('base64')).toBe(jpegBase64);
    expect(headers.get('Cache-Control')).toContain('private');
  });

  test('the thumbnail is a JPEG of under a tenth of the size', async () => {
    await uploadPhoto(alice, jpegBase64);
    const { body } = await fetchAsManager('thumbnailUrl');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 160 });
    expect(body.length).toBeLessThan(Buffer.byteLength(jpegBase64, 'base64') / 10);
  });

  test('a second photo does not replace the first', async () => {
    await uploadPhoto(alice, jpegBase64);
    await uploadPhoto(alice, await createJpegBase64());

    expect((await fetchAsManager('photoUrl')).body.toString('base64')).toBe(jpegBase64);
  });

  test("nobody can add a photo to another person's attempt", async () => {
    await expectRefusal(uploadPhoto(manager, jpegBase64), 'attemptNotFound');
  });

  test("claiming another person's record attaches no photo to it", async () => {
    await manager.uploadItems(unlock);
    await uploadPhoto(manager, jpegBase64);

    expect(await manager.listEvents()).toMatchObject([{ userName: 'Alice', photoUrl: null }]);
  });

  test('a malformed token gets no photo', async () => {
    await uploadPhoto(alice, jpegBase64);
    const [{ photoUrl }] = await manager.listEvents();

    expect(await fetchPhoto(server, photoUrl, 'malformed')).toMatchObject({ status: 401 });
  });

  test.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['a PNG', () => createNoiseImage().resize(10).png().toBuffer()],
    ['a truncated JPEG', jpeg => jpeg.subarray(0, jpeg.length / 2)],
    ['a JPEG over 2 MB', jpeg => Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)],
  ])('%s is refused', async (_description, createBytes) => {
    const bytes = await createBytes(Buffer.from(jpegBase64, 'base64'));

    await expectRefusal(uploadPhoto(alice, bytes.toString('base64')), 'invalidPhoto');
  });
});

test('a photo of an app that was terminated joins the unlock that another phone relays', async () => {
  await alice.uploadItems({ ...unlock, outcome: 'unconfirmed', record: null });
  await uploadPhoto(alice, jpegBase64);
  await manager.uploadItems(toRelayedItem(unlock));

  expect(await manager.listEvents()).toMatchObject([
    { userName: 'Alice', thumbnailUrl: expect.any(String) },
  ]);
});

test("a removed member's photo still joins an unlock that the lock did not confirm", async () => {
  await manager.callFunction('removeMember', { userId: alice.userId });
  const results = await alice.uploadItems({ ...unlock, outcome: 'failed', record: null });
  await uploadPhoto(alice, jpegBase64);
  await manager.uploadItems(toRelayedItem(unlock));

  expect(results).toMatchObject([{ status: 'stored' }]);
  expect(await manager.listEvents()).toMatchObject([
    { result: 'success', photoUrl: expect.any(String) },
  ]);
});

test('a relayed unlock of a lock that requires a photo shows the photo as missing', async () => {
  await organization.saveLock(lock.lockId, { photoRequired: true });
  await manager.uploadItems(toRelayedItem(unlock));

  expect(await manager.listEvents()).toMatchObject([{ isPhotoExpected: true, photoUrl: null }]);
});

test('no photo is expected of an unlock from before it was required', async () => {
  server.clock.advanceTime(MINUTE_MS);
  await organization.saveLock(lock.lockId, { photoRequired: true });
  await manager.uploadItems(toRelayedItem(unlock));

  expect(await manager.listEvents()).toMatchObject([{ isPhotoExpected: false }]);
});
