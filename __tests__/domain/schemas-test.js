import { codeFieldsSchema } from '../../functions/domain/schemas/codeSchemas.js';
import { idSchema, nameSchema } from '../../functions/domain/schemas/fields.js';
import { permissionFieldsSchema } from '../../functions/domain/schemas/permissionSchemas.js';
import {
  siteFieldsSchema,
  splitCoordinatePair,
} from '../../functions/domain/schemas/siteSchemas.js';

const listInvalidFields = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path }) => path.join('.'));

describe('a name', () => {
  test('becomes one trimmed line with composed accents', () => {
    expect(nameSchema.parse('  Jose\u0301\r\n\tNg\u00A0')).toBe('José Ng');
  });

  test.each([
    [' \u200B ', 'Enter a name.'],
    ['x'.repeat(101), 'Use 100 characters or fewer.'],
  ])('is refused when blank or too long (%#)', (name, message) => {
    expect(nameSchema.safeParse(name).error.issues).toMatchObject([{ message }]);
  });
});

test.each(['', '..', 'a/b', '__name__'])('the id %j is refused', id => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

describe('site fields', () => {
  const SITE = { name: 'Riverside', lat: 41, lng: -87, radiusM: 200 };

  test.each([
    ['lat', '41,8781', 41.8781],
    ['lat', ' 41.8781 ', 41.8781],
    ['lat', '41.8781° N', 41.8781],
    ['lat', 's 33.5', -33.5],
    ['lat', '41°30′00″N', 41.5],
    ['lng', '−87.6298', -87.6298],
    ['lng', '– 87,6298', -87.6298],
    ['lng', '87.6298°W', -87.6298],
    ['radiusM', '200 m', 200],
    ['radiusM', '1,000', 1000],
  ])('%s typed as %j is %d', (field, text, expectedValue) => {
    expect(siteFieldsSchema.parse({ ...SITE, [field]: text })[field]).toBe(expectedValue);
  });

  test.each([
    ['lat', ''],
    ['lat', '91'],
    ['lat', '87.6298 W'],
    ['lat', '-41 N'],
    ['lng', '1e2'],
    ['lng', 181],
    ['radiusM', '49'],
    ['radiusM', 2001],
    ['radiusM', '200 ft'],
    ['closingTime', '24:00'],
  ])('%s of %j is refused', (field, value) => {
    expect(listInvalidFields(siteFieldsSchema, { ...SITE, [field]: value })).toEqual([field]);
  });

  test.each([
    '41.8781, -87.6298',
    '41.8781,−87.6298',
    '41,8781, -87,6298',
    '41,8781; -87,6298',
    '(41.8781 -87.6298)',
    '41.8781° N, 87.6298° W',
  ])('the pasted pair %j fills both coordinates', text => {
    expect(siteFieldsSchema.parse({ ...SITE, ...splitCoordinatePair(text) })).toMatchObject({
      lat: 41.8781,
      lng: -87.6298,
    });
  });

  test.each(['41,87', '41.8781° N', '41.8781,'])('%j is not taken for a pair', text => {
    expect(splitCoordinatePair(text)).toBeNull();
  });
});

describe('permission fields', () => {
  const RECURRING = { type: 'recurring', weekdays: [1], startTime: '22:00', endTime: '06:00' };
  const PERMISSION = { userIds: ['ann'], lockIds: ['gate'], schedule: RECURRING };

  test('accept a window that spans midnight', () => {
    expect(permissionFieldsSchema.parse(PERMISSION)).toEqual(PERMISSION);
  });

  test('drop repeated ids', () => {
    expect(permissionFieldsSchema.parse({ ...PERMISSION, lockIds: ['gate', 'gate'] })).toEqual(
      PERMISSION,
    );
  });

  test.each([
    ['no people', 'userIds', { userIds: [] }],
    ['no locks', 'lockIds', { lockIds: [] }],
    ['no weekdays', 'schedule.weekdays', { schedule: { ...RECURRING, weekdays: [] } }],
    ['equal times', 'schedule.endTime', { schedule: { ...RECURRING, endTime: '22:00' } }],
    ['no end', 'schedule.endsAt', { schedule: { type: 'timeBound', startsAt: 1, endsAt: null } }],
    [
      'an end at the start',
      'schedule.endsAt',
      { schedule: { type: 'geofenced', startsAt: 1, endsAt: 1 } },
    ],
  ])('with %s are refused at %s', (_description, field, fields) => {
    expect(listInvalidFields(permissionFieldsSchema, { ...PERMISSION, ...fields })).toEqual([
      field,
    ]);
  });
});

test('a code cannot be geofenced', () => {
  const code = { label: 'Deliveries', schedule: { type: 'geofenced', startsAt: 1, endsAt: 2 } };

  expect(listInvalidFields(codeFieldsSchema, code)).toEqual(['schedule.type']);
});
