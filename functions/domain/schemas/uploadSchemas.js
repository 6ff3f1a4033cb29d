import { z } from 'zod';

import { MAX_EVENTS_PER_CALL } from '../limits.js';
import {
  allowNull,
  clientIdSchema,
  idSchema,
  organizationRequestSchema,
  positionSchema,
  timestampSchema,
} from './fields.js';

const encryptedRecordSchema = z.string().min(1).max(1024);

// The server only echoes the id of a record or status item.
const itemIdSchema = z.string().min(1).max(300);

const attemptItemSchema = z
  .object({
    type: z.literal('attempt'),
    id: clientIdSchema,
    lockId: idSchema,
    action: z.enum(['unlock', 'lock']),
    outcome: z.enum(['confirmed', 'unconfirmed', 'failed', 'denied']),
    reason: allowNull(z.string().regex(/^[a-z][A-Za-z0-9]{0,49}$/)),
    at: timestampSchema,
    position: allowNull(positionSchema),
    hasPhoto: z.boolean().default(false),
    record: allowNull(encryptedRecordSchema),
  })
  .refine(({ outcome, record }) => outcome !== 'confirmed' || record !== null);

const recordItemSchema = z.object({
  type: z.literal('record'),
  id: itemIdSchema,
  lockId: idSchema,
  record: encryptedRecordSchema,
});

const statusItemSchema = z.object({
  type: z.literal('status'),
  id: itemIdSchema,
  lockId: idSchema,
  battery: allowNull(z.number()),
  stateSequenceNumber: z.int().min(0),
  at: timestampSchema,
});

const uploadItemSchema = z.discriminatedUnion('type', [
  attemptItemSchema,
  recordItemSchema,
  statusItemSchema,
]);

// Items are parsed one by one with uploadItemSchema, so that an invalid one blocks no other.
const uploadEventsSchema = organizationRequestSchema.extend({
  items: z
    .array(z.unknown())
    .min(1, 'There is nothing to upload.')
    .max(MAX_EVENTS_PER_CALL, `Upload up to ${MAX_EVENTS_PER_CALL} events at a time.`),
});

const uploadPhotoSchema = organizationRequestSchema.extend({
  eventId: clientIdSchema,
  jpegBase64: z.string(),
});

const photoQuerySchema = organizationRequestSchema.extend({
  evidenceId: idSchema,
  size: z.enum(['full', 'thumbnail']),
});

export { photoQuerySchema, uploadEventsSchema, uploadItemSchema, uploadPhotoSchema };
