import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.js';
import {
  clientIdSchema,
  createIdSchema,
  createRequiredLineSchema,
  idSchema,
  nameSchema,
  organizationRequestSchema,
} from './fields.js';

const UNRECOGNIZED_LOCK_MESSAGE = 'This lock is not recognized.';

const lockBytesSchema = z
  .base64(UNRECOGNIZED_LOCK_MESSAGE)
  .min(1, UNRECOGNIZED_LOCK_MESSAGE)
  .max(128, UNRECOGNIZED_LOCK_MESSAGE);

const lockFieldsSchema = z.object({
  name: nameSchema,
  siteId: createIdSchema('Choose a site.'),
  photoRequired: z.boolean('Choose whether a photo is required.'),
});

const reassignFieldsSchema = z.object({
  toUserId: createIdSchema('Choose who takes over.'),
  note: createRequiredLineSchema(MAX_TEXT_LENGTH, 'Enter a reason.'),
});

const lockRequestSchema = organizationRequestSchema.extend({ lockId: idSchema });

const pairLockSchema = organizationRequestSchema.extend({
  serial: z
    .string(UNRECOGNIZED_LOCK_MESSAGE)
    .min(1, UNRECOGNIZED_LOCK_MESSAGE)
    .max(MAX_NAME_LENGTH, UNRECOGNIZED_LOCK_MESSAGE),
  lockPublicKey: lockBytesSchema,
});

const saveLockSchema = lockRequestSchema.extend(lockFieldsSchema.shape);

const reassignLockSchema = lockRequestSchema.extend({
  eventId: clientIdSchema,
  ...reassignFieldsSchema.shape,
});

const signLockClockSchema = lockRequestSchema.extend({ challenge: lockBytesSchema });

export {
  lockFieldsSchema,
  lockRequestSchema,
  pairLockSchema,
  reassignFieldsSchema,
  reassignLockSchema,
  saveLockSchema,
  signLockClockSchema,
};
