import { z } from 'zod';

import { allowNull, dateSchema, idSchema, organizationRequestSchema } from './fields.js';

const eventFiltersSchema = z
  .object({
    siteId: allowNull(idSchema),
    lockId: allowNull(idSchema),
    userId: allowNull(idSchema),
    fromDate: allowNull(dateSchema),
    toDate: allowNull(dateSchema),
  })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    path: ['toDate'],
    error: 'Choose an end date that is not before the start date.',
  });

/** `cursor` is the `nextCursor` of the previous page. */
const eventPageSchema = organizationRequestSchema.extend({
  filters: eventFiltersSchema.prefault({}),
  cursor: allowNull(idSchema),
});

const eventRequestSchema = organizationRequestSchema.extend({ eventId: idSchema });

const listHolderPeriodsSchema = organizationRequestSchema.extend({
  lockId: idSchema,
  date: allowNull(dateSchema),
  cursor: allowNull(idSchema),
});

export { eventPageSchema, eventRequestSchema, listHolderPeriodsSchema };
