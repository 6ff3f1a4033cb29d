import { v4 as generateUuid } from 'uuid';
import { createPushService } from '../../src/firebase/pushService.js';

/** A PushService that needs no backend: it delivers a message only when a test emits one. */
const createFakePushService = ({ localNotifications, clock }) => {
  const listeners = new Set();

  const emitTransferMessage = (transfer, content) => {
    const message = {
      id: generateUuid(),
      orgId: transfer.orgId,
      lockId: transfer.lockId,
      transferId: transfer.id,
      eventId: null,
      createdAt: clock.getNow(),
      ...content,
    };
    listeners.forEach(listener => listener(message));
  };

  return {
    // Showing and scheduling notices needs no backend, so those methods are the production ones.
    ...createPushService({ localNotifications }),
    register: async () => {
      await localNotifications.requestPermission();
      return generateUuid();
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitTransferRequest: transfer =>
      emitTransferMessage(transfer, {
        type: 'transferRequested',
        title: `Take over ${transfer.lockName}?`,
        body: `${transfer.fromUserName} asks you to take responsibility for it.`,
      }),
    emitTransferExpiry: transfer =>
      emitTransferMessage(transfer, {
        type: 'transferExpired',
        title: 'Transfer expired',
        body: `${transfer.toUserName} didn't answer. You still hold ${transfer.lockName}.`,
      }),
  };
};

export { createFakePushService };
