import { z } from 'zod';

import { clientIdSchema, nameSchema } from './fields.js';

// The Firebase client sends null for a call without arguments.
const emptyRequestSchema = z.object({}).nullish();

const createOrganizationSchema = z.object({ orgId: clientIdSchema, name: nameSchema });

export { createOrganizationSchema, emptyRequestSchema };
