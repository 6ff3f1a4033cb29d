import { randomUUID } from 'node:crypto';

import sortBy from 'lodash-es/sortBy.js';

/** A signed-in caller whose requests name `orgId` unless their input names another. */
const createTestUser = (server, { orgId, name, uid = randomUUID(), ...claims }) => {
  const token = { name, email: `${uid}@example.com`, email_verified: true, ...claims };

  const callFunction = (functionName, input) =>
    server.functions[functionName].run({ auth: { uid, token }, data: { orgId, ...input } });

  const uploadItems = async (...items) => {
    const { results } = await callFunction('uploadEvents', { items });
    return results;
  };

  const listEvents = async filters => {
    const { events } = await callFunction('listEvents', { filters });
    return events;
  };

  /** The lock as this user's snapshot shows it, or undefined if it shows none. */
  const readLock = async lockId => {
    const { locks } = await callFunction('getSnapshot');
    return locks.find(({ id }) => id === lockId);
  };

  const listNotifications = async type => {
    const { docs } = await server.firestore.collection(`users/${uid}/notifications`).get();
    const notifications = docs.map(document => document.data());
    return sortBy(notifications, 'createdAt').filter(notification => notification.type === type);
  };

  return {
    userId: uid,
    email: token.email,
    callFunction,
    listEvents,
    listNotifications,
    readLock,
    uploadItems,
  };
};

const expectRefusal = (response, reason) =>
  expect(response).rejects.toMatchObject({ details: { reason } });

export { createTestUser, expectRefusal };
