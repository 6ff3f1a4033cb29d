import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { runScheduledFunction } from '../../dev/backend/scheduledFunctions.js';
import { createFakePushService } from '../../dev/fakes/fakePushService.js';
import { TRANSFER_TIMEOUT_MS } from '../../functions/domain/limits.js';
import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization, createPosition } from '../../mocks/app/scenario.js';
import {
  changeAppState,
  enterText,
  findText,
  openLock,
  openTab,
  pressButton,
  pressControl,
  unlockCurrentLock,
  waitForNotice,
  waitForServer,
} from '../../mocks/app/interactions.js';

let yard;
let ana;
let ben;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana');
  ben = await yard.addWorker('Ben');
});

const listActions = async () => (await yard.listEvents()).map(event => event.action);

const readHolderUserId = async () => (await yard.readServerLock()).holderUserId;

describe("on the sender's phone", () => {
  beforeEach(async () => {
    await signInOnPhone(yard, ana);
    await openLock('Main Gate');
    await unlockCurrentLock();
    await pressButton('Transfer responsibility');
    await pressButton('Ben');
    await pressButton('Send request');
    await findText('Waiting for Ben');
  });

  test('an accepted transfer makes the recipient the holder and logs both events', async () => {
    const [transfer] = (await ben.callFunction('getSnapshot')).transfers;

    await ben.callFunction('answerTransfer', {
      transferId: transfer.id,
      isAccepted: true,
      position: createPosition(0),
    });

    await screen.findByLabelText('Responsible: Ben');
    expect(await listActions()).toEqual(['unlock', 'transferRequested', 'transferAccepted']);
  });

  test('a transfer left unanswered for 15 minutes expires and leaves the holder', async () => {
    yard.clock.advanceTime(TRANSFER_TIMEOUT_MS);

    await runScheduledFunction('expireTransfers', yard.clock.getNow(), yard.orgId);

    await findText('Transfer expired');
    expect((await listActions()).at(-1)).toBe('transferExpired');
    expect(await readHolderUserId()).toBe(ana.userId);
  });

  test('a request is withdrawn', async () => {
    await pressButton('Withdraw request');

    await findText('Transfer responsibility');
    expect((await listActions()).at(-1)).toBe('transferCancelled');
  });
});

describe("on the recipient's phone", () => {
  const requestTransfer = () =>
    ana.callFunction('requestTransfer', {
      transferId: createUuid(),
      lockId: yard.gate.id,
      toUserId: ben.userId,
    });

  // Without a push service that delivers, only My Locks offers the request.
  const signInWithoutPush = state =>
    signInOnPhone(yard, ben, {
      state,
      replaceServices: services => ({ push: createFakePushService(services) }),
    });

  beforeEach(() => ana.unlock(yard.gate.id));

  test('a request is accepted from My Locks', async () => {
    await requestTransfer();
    await signInWithoutPush();

    await pressButton('Accept');

    await findText('You are responsible for');
    expect(await readHolderUserId()).toBe(ben.userId);
  });

  test('a declined request leaves the holder', async () => {
    await requestTransfer();
    await signInWithoutPush();

    await pressButton('Decline');

    await waitForServer(async () => expect((await listActions()).at(-1)).toBe('transferDeclined'));
    expect(await readHolderUserId()).toBe(ana.userId);
  });

  test('a recipient who is off site cannot accept', async () => {
    await requestTransfer();
    yard.gate.hardware.setInRange(false);
    await signInWithoutPush({ position: createPosition(5000) });

    await pressButton('Accept');

    expect(await findText(/You need to be on site to accept/)).toBeVisible();
  });

  test('the lock in Bluetooth range proves presence when location is denied', async () => {
    await requestTransfer();
    await signInWithoutPush({ locationPermission: 'denied' });

    await pressButton('Accept');

    expect(await findText('You are responsible for')).toBeVisible();
  });

  test('a request is accepted from the in-app banner', async () => {
    await signInOnPhone(yard, ben);
    await openTab('Settings');
    await requestTransfer();

    await pressButton('Accept');

    expect(await screen.findByLabelText('Responsible: You')).toBeVisible();
  });

  test("a request is accepted from the notification's action", async () => {
    const phone = await signInOnPhone(yard, ben);
    changeAppState('background');
    await requestTransfer();
    const notice = await waitForNotice(phone, 'Take over Main Gate?');

    changeAppState('active');
    phone.localNotifications.pressNotice(notice.id, 'accept');

    expect(await screen.findByLabelText('Responsible: You')).toBeVisible();
  });

  test("an expiry replaces the request's notification", async () => {
    let push;
    const phone = await signInOnPhone(yard, ben, {
      replaceServices: services => {
        push = createFakePushService(services);
        return { push };
      },
    });
    const transfer = {
      id: createUuid(),
      orgId: yard.orgId,
      lockId: yard.gate.id,
      lockName: 'Main Gate',
    };
    changeAppState('background');
    push.emitTransferRequest(transfer);
    await waitForNotice(phone, 'Take over Main Gate?');

    push.emitTransferExpiry(transfer);

    await waitForNotice(phone, 'Transfer expired');
    expect(phone.getState().notices).toHaveLength(1);
  });
});

test('a manager reassigns a lock with a logged reason', async () => {
  await ana.unlock(yard.gate.id);
  await signInOnPhone(yard, yard.manager);
  await pressButton('Main Gate');
  await pressButton('Reassign');

  await pressButton('Who takes over');
  await pressControl('radio', 'Ben');
  await enterText('Reason', 'Ana went home');
  await pressButton('Save');

  await screen.findByLabelText('Responsible: Ben');
  expect((await yard.listEvents()).at(-1)).toMatchObject({
    action: 'holderReassigned',
    note: 'Ana went home',
  });
});
