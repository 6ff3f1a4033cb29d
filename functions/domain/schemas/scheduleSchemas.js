import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import { z } from 'zod';

import { createTimeOfDaySchema, createTimestampSchema } from './fields.js';

const WEEKDAYS_MESSAGE = 'Choose at least one day.';

const alwaysOnScheduleSchema = z.object({ type: z.literal('alwaysOn') });

const recurringScheduleSchema = z
  .object({
    type: z.literal('recurring'),
    weekdays: z
      .array(z.literal([0, 1, 2, 3, 4, 5, 6], WEEKDAYS_MESSAGE), WEEKDAYS_MESSAGE)
      .min(1, WEEKDAYS_MESSAGE)
      .overwrite(weekdays => sortBy(uniq(weekdays))),
    startTime: createTimeOfDaySchema('Choose a start time.'),
    endTime: createTimeOfDaySchema('Choose an end time.'),
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'Choose an end time that differs from the start time.',
  });

const createTemporaryScheduleSchema = type =>
  z
    .object({
      type: z.literal(type),
      startsAt: createTimestampSchema('Choose when access starts.'),
      endsAt: createTimestampSchema('Choose when access ends.'),
    })
    .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
      path: ['endsAt'],
      error: 'Choose an end that is after the start.',
    });

const timeBoundScheduleSchema = createTemporaryScheduleSchema('timeBound');
const geofencedScheduleSchema = createTemporaryScheduleSchema('geofenced');

const permissionScheduleSchema = z.discriminatedUnion(
  'type',
  [
    recurringScheduleSchema,
    timeBoundScheduleSchema,
    geofencedScheduleSchema,
    alwaysOnScheduleSchema,
  ],
  'Choose a type of access.',
);

const codeScheduleSchema = z.discriminatedUnion(
  'type',
  [alwaysOnScheduleSchema, timeBoundScheduleSchema],
  'Choose when the code works.',
);

export { codeScheduleSchema, permissionScheduleSchema };
