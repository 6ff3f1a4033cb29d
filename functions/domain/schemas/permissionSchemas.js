import { z } from 'zod';

import { MAX_LOCKS_PER_ORGANIZATION, MAX_PERMISSIONS_PER_CALL } from '../limits.js';
import {
  allowNull,
  clientIdSchema,
  createIdListSchema,
  idSchema,
  organizationRequestSchema,
} from './fields.js';
import { permissionScheduleSchema } from './scheduleSchemas.js';

const permissionFieldsSchema = z.object({
  userIds: createIdListSchema({
    maxCount: MAX_PERMISSIONS_PER_CALL,
    emptyMessage: 'Choose at least one person.',
    tooManyMessage: `Choose up to ${MAX_PERMISSIONS_PER_CALL} people at a time.`,
  }),
  lockIds: createIdListSchema({
    maxCount: MAX_LOCKS_PER_ORGANIZATION,
    emptyMessage: 'Choose at least one lock.',
    tooManyMessage: `Choose up to ${MAX_LOCKS_PER_ORGANIZATION} locks.`,
  }),
  schedule: permissionScheduleSchema,
});

const createPermissionsSchema = organizationRequestSchema.extend({
  requestId: clientIdSchema,
  ...permissionFieldsSchema.shape,
});

const permissionRequestSchema = organizationRequestSchema.extend({ permissionId: idSchema });

const updatePermissionSchema = permissionRequestSchema.extend(
  permissionFieldsSchema.omit({ userIds: true }).shape,
);

const listPermissionsSchema = organizationRequestSchema
  .extend({ lockId: allowNull(idSchema), userId: allowNull(idSchema) })
  .refine(
    ({ lockId, userId }) => (lockId === null) !== (userId === null),
    'Choose either a lock or a person.',
  );

export {
  createPermissionsSchema,
  listPermissionsSchema,
  permissionFieldsSchema,
  permissionRequestSchema,
  updatePermissionSchema,
};
