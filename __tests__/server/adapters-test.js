import { createServer } from 'node:net';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import times from 'lodash-es/times.js';

import { HOST } from '../../dev/addresses.js';
import { listenOnLoopback } from '../../dev/loopbackServer.js';
import { createCloudPhotoStore } from '../../functions/adapters/cloudPhotoStore.js';
import { generateCodeDigits } from '../../functions/adapters/codeGenerator.js';
import { createSmtpMailer } from '../../functions/adapters/smtpMailer.js';

// The library's own save and download run; only the streams under them are replaced.
describe('the Cloud Storage photo store', () => {
  const BYTES = Buffer.from([0xff, 0xd8, 0xff]);
  const app = initializeApp({ projectId: 'demo-photos', storageBucket: 'demo-photos' });
  const bucket = getStorage(app).bucket();
  const filePrototype = Object.getPrototypeOf(bucket.file('any'));
  const photoStore = createCloudPhotoStore({ getBucket: () => bucket });

  afterEach(() => jest.restoreAllMocks());
  afterAll(() => deleteApp(app));

  test('uploads a photo as a JPEG in one request', async () => {
    const stream = new PassThrough();
    const createWriteStream = jest
      .spyOn(filePrototype, 'createWriteStream')
      .mockReturnValue(stream);
    await photoStore.savePhoto('photos/full.jpg', BYTES);

    expect(await buffer(stream)).toEqual(BYTES);
    expect(createWriteStream.mock.contexts[0].name).toBe('photos/full.jpg');
    expect(createWriteStream).toHaveBeenCalledWith({ contentType: 'image/jpeg', resumable: false });
  });

  test('returns the downloaded bytes', async () => {
    jest.spyOn(filePrototype, 'createReadStream').mockReturnValue(Readable.from([BYTES]));

    expect(await photoStore.readPhoto('photos/full.jpg')).toEqual(BYTES);
  });

  test('rejects when the upload is refused', async () => {
    const error = Object.assign(new Error('Forbidden'), { code: 403 });
    jest
      .spyOn(filePrototype, 'createWriteStream')
      .mockImplementation(() => new PassThrough().destroy(error));

    await expect(photoStore.savePhoto('photos/full.jpg', BYTES)).rejects.toBe(error);
  });
});

test('the mailer rejects when the SMTP server is unavailable', async () => {
  const smtpServer = createServer(socket => socket.end('421 Service not available\r\n'));
  const port = await listenOnLoopback(smtpServer);
  const mailer = createSmtpMailer({
    getSmtpUrl: () => `smtp://${HOST}:${port}`,
    getSender: () => 'invites@yardkey.example',
  });
  const delivery = mailer.sendMail({ to: 'ann@example.com', subject: 'Invite', text: 'Join us' });

  await expect(delivery.finally(() => smtpServer.close())).rejects.toMatchObject({
    responseCode: 421,
  });
});

test('generated codes keep their leading zeros', () => {
  const codes = times(1000, () => generateCodeDigits(6));

  expect(codes.filter(digits => !/^\d{6}$/.test(digits))).toEqual([]);
  expect(codes).toContainEqual(expect.stringMatching(/^0/));
});
