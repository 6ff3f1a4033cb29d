import uniq from 'lodash-es/uniq.js';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits.js';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

// Firestore reserves '/' and ids of the form __name__.
const ID_PATTERN = /^(?!__)[\w-]{1,200}$/;

const createIdSchema = message => z.string(message).regex(ID_PATTERN, message);

/** A list of ids without duplicates. */
const createIdListSchema = ({ maxCount, emptyMessage, tooManyMessage }) =>
  z
    .array(createIdSchema(emptyMessage), emptyMessage)
    .min(1, emptyMessage)
    .max(maxCount, tooManyMessage)
    .overwrite(uniq);

/** One line of text. Line breaks, control characters and runs of spaces become one space. */
const createLineSchema = (maxLength, missingMessage) =>
  z
    .string(missingMessage)
    .normalize('NFC')
    .overwrite(text => text.replace(/[\s\p{Cc}\u200B]+/gu, ' '))
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`);

const createRequiredLineSchema = (maxLength, missingMessage) =>
  createLineSchema(maxLength, missingMessage).min(1, missingMessage);

const createTimestampSchema = message => z.int(message).min(0, message).max(MAX_TIMESTAMP, message);

const createTimeOfDaySchema = message =>
  z.string(message).regex(/^([01]\d|2[0-3]):[0-5]\d$/, message);

/** Accepts null or a missing value, and yields null for both. */
const allowNull = schema => schema.nullable().default(null);

const idSchema = createIdSchema('This item is not recognized.');
const clientIdSchema = z.guid('This item is not recognized.');
const nameSchema = createRequiredLineSchema(MAX_NAME_LENGTH, 'Enter a name.');
const roleSchema = z.enum(['manager', 'worker', 'visitor'], 'Choose a role.');
const timestampSchema = createTimestampSchema('Choose a date and time.');
const dateSchema = z.iso.date('Choose a date.');

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number(),
});

/** The base of every request that concerns one organization. */
const organizationRequestSchema = z.object({ orgId: idSchema });

export {
  allowNull,
  clientIdSchema,
  createIdListSchema,
  createIdSchema,
  createLineSchema,
  createRequiredLineSchema,
  createTimeOfDaySchema,
  createTimestampSchema,
  dateSchema,
  idSchema,
  nameSchema,
  organizationRequestSchema,
  positionSchema,
  roleSchema,
  timestampSchema,
};
