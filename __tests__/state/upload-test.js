import times from 'lodash-es/times.js';

import { buildLock, createSignedInStore, USER_ID } from '../../mocks/appStore.js';
import { AppError, RefusalError } from '../../src/errors.js';
import {
  addQueueItems,
  createQueueItems,
  listQueueItems,
} from '../../src/redux/actions/queueActions.js';
import { flushQueue, retryQueue } from '../../src/redux/actions/uploadActions.js';

let store;

beforeEach(async () => {
  store = await createSignedInStore();
  store.callFunction.mockImplementation(async (_name, { items }) => ({
    results: items.map(() => ({ status: 'stored' })),
  }));
});

const queueAttempts = (ids, fields) => {
  const payloads = ids.map(id => ({ type: 'attempt', id, ...fields }));
  return store.dispatch(
    addQueueItems(USER_ID, store.dispatch(createQueueItems(buildLock(), payloads))),
  );
};

const rejectFirstOfTwoItems = async () => {
  await queueAttempts(['first', 'second']);
  store.callFunction.mockResolvedValueOnce({
    results: [{ status: 'invalid', reason: 'invalidInput' }, { status: 'stored' }],
  });
  await store.dispatch(flushQueue());
};

test('events upload in order, in batches of 100', async () => {
  const ids = times(250, index => `event-${index}`);
  await queueAttempts(ids);

  await store.dispatch(flushQueue());

  const batches = store.callFunction.mock.calls.map(([, { items }]) => items.map(item => item.id));
  expect(batches).toEqual([ids.slice(0, 100), ids.slice(100, 200), ids.slice(200)]);
});

test('an unreachable server leaves every item waiting', async () => {
  await queueAttempts(['first', 'second']);
  store.callFunction.mockRejectedValueOnce(new AppError('serverUnreachable'));

  await expect(store.dispatch(flushQueue())).rejects.toThrow('serverUnreachable');

  expect(store.getState().queue).toMatchObject({ waitingCount: 2, rejectedCount: 0 });
});

test('a 403 with a reason takes the item out of the queue for good', async () => {
  await queueAttempts(['first']);
  store.callFunction.mockRejectedValueOnce(
    new RefusalError('notMember', { details: { isForbidden: true } }),
  );
  await store.dispatch(flushQueue());

  await store.dispatch(retryQueue());

  expect(await store.dispatch(listQueueItems())).toMatchObject([
    { stage: 'refused', failureReason: 'notMember' },
  ]);
});

test('an invalid item is set aside and blocks nothing', async () => {
  await rejectFirstOfTwoItems();

  expect(await store.dispatch(listQueueItems())).toMatchObject([
    { stage: 'invalid', payload: { id: 'first' } },
  ]);
});

test('Retry now sends an invalid item again', async () => {
  await rejectFirstOfTwoItems();

  await store.dispatch(retryQueue());

  expect(store.getState().queue).toMatchObject({ waitingCount: 0, rejectedCount: 0 });
});

test('a photo whose file is gone is set aside after its event has uploaded', async () => {
  await queueAttempts(['first'], { hasPhoto: true });

  await store.dispatch(flushQueue());

  expect(await store.dispatch(listQueueItems())).toMatchObject([
    { stage: 'invalid', failureReason: 'fileMissing' },
  ]);
});
