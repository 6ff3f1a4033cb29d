import { z } from 'zod';

import { MAX_CODE_DIGITS, MAX_NAME_LENGTH, MIN_CODE_DIGITS } from '../limits.js';
import {
  allowNull,
  clientIdSchema,
  createIdSchema,
  createRequiredLineSchema,
  idSchema,
  organizationRequestSchema,
} from './fields.js';
import { codeScheduleSchema } from './scheduleSchemas.js';

const DIGIT_COUNT_MESSAGE = `A code has ${MIN_CODE_DIGITS} to ${MAX_CODE_DIGITS} digits.`;

/** An `assignedUserId` of null assigns the code to the manager who creates it. */
const codeFieldsSchema = z.object({
  label: createRequiredLineSchema(MAX_NAME_LENGTH, 'Enter a label.'),
  assignedUserId: allowNull(createIdSchema('Choose who the code is for.')),
  digitCount: z
    .int(DIGIT_COUNT_MESSAGE)
    .min(MIN_CODE_DIGITS, DIGIT_COUNT_MESSAGE)
    .max(MAX_CODE_DIGITS, DIGIT_COUNT_MESSAGE)
    .default(MAX_CODE_DIGITS),
  schedule: codeScheduleSchema,
});

const createCodeSchema = organizationRequestSchema.extend({
  codeId: clientIdSchema,
  lockId: idSchema,
  ...codeFieldsSchema.shape,
});

const codeRequestSchema = organizationRequestSchema.extend({ codeId: idSchema });

export { codeFieldsSchema, codeRequestSchema, createCodeSchema };
