import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '../domain/limits.js';
import { omitTransaction } from './context.js';
import { readManagerIds } from './memberships.js';
import { getProfileRef } from './profiles.js';

const NOTIFICATION_TTL_MS = 30 * DAY_MS;

/**
 * The server's push interface. Phones listen to their user's notifications, and writing them in the
 * context's transaction sends each exactly once, together with the change that it reports.
 */
const sendPush = (context, userIds, notification) => {
  const { now, organization, transaction } = context;
  for (const userId of userIds) {
    transaction.create(getProfileRef(context, userId).collection('notifications').doc(), {
      orgId: organization.id,
      transferId: null,
      eventId: null,
      ...notification,
      createdAt: now,
      expiresAt: Timestamp.fromMillis(now + NOTIFICATION_TTL_MS),
    });
  }
};

const notifyManagers = async (context, notifications) => {
  if (notifications.length === 0) {
    return;
  }
  const managerIds = await readManagerIds(omitTransaction(context));
  for (const notification of notifications) {
    sendPush(context, managerIds, notification);
  }
};

export { notifyManagers, sendPush };
