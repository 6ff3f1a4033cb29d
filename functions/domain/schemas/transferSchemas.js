import { z } from 'zod';

import {
  allowNull,
  clientIdSchema,
  createIdSchema,
  idSchema,
  organizationRequestSchema,
  positionSchema,
} from './fields.js';

const requestTransferSchema = organizationRequestSchema.extend({
  transferId: clientIdSchema,
  lockId: idSchema,
  toUserId: createIdSchema('Choose who takes over.'),
});

const transferRequestSchema = organizationRequestSchema.extend({ transferId: idSchema });

const answerTransferSchema = transferRequestSchema.extend({
  isAccepted: z.boolean(),
  position: allowNull(positionSchema),
  isLockInRange: z.boolean().default(false),
});

export { answerTransferSchema, requestTransferSchema, transferRequestSchema };
