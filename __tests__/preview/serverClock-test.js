import { randomUUID } from 'node:crypto';
import { signInClient } from '../../dev/backend/client.js';
import { linkServerClock } from '../../dev/backend/serverClock.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';

const createCallerAtTime = async isoTime => {
  const domain = `${randomUUID()}.example`;
  const clock = createFakeClock();
  linkServerClock(clock, domain);
  clock.setNow(Date.parse(isoTime));
  return signInClient({ email: `robin@${domain}`, displayName: 'Robin Vale' });
};

const getServerDate = async client => {
  const orgId = randomUUID();
  await client.callFunction('createOrganization', { orgId, name: 'Vale Roofing' });
  const { serverTime } = await client.callFunction('getSnapshot', { orgId });
  return new Date(serverTime).toISOString().slice(0, 10);
};

test('each e-mail domain has its own server clock', async () => {
  const firstClient = await createCallerAtTime('2031-03-04T12:00:00Z');
  const secondClient = await createCallerAtTime('2033-09-10T12:00:00Z');

  expect(await getServerDate(firstClient)).toBe('2031-03-04');
  expect(await getServerDate(secondClient)).toBe('2033-09-10');
});
