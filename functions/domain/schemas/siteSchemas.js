import { z } from 'zod';

import { MAX_RADIUS_M, MAX_TEXT_LENGTH, MIN_RADIUS_M } from '../limits.js';
import {
  allowNull,
  clientIdSchema,
  createLineSchema,
  createTimeOfDaySchema,
  idSchema,
  nameSchema,
  organizationRequestSchema,
} from './fields.js';

const LATITUDE = { maxDegrees: 90, positiveLetter: 'N', negativeLetter: 'S' };
const LONGITUDE = { maxDegrees: 180, positiveLetter: 'E', negativeLetter: 'W' };

const MAX_PAIR_LENGTH = 100;
const DECIMAL = String.raw`(\d+(?:[.,]\d+)?)`;
// Sign or hemisphere, degrees, optional minutes and seconds, hemisphere.
const COORDINATE_PATTERN = new RegExp(
  `^([-+NSEW]?) ?${DECIMAL}(?: ?°(?: ?${DECIMAL}'(?: ?${DECIMAL}")?)?)? ?([NSEW]?)$`,
);
const RADIUS_PATTERN = /^(\d+|\d[., ]\d{3}) ?(?:M|METERS?|METRES?)?$/;

const normalizeNumberText = text =>
  text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .normalize('NFKC')
    .replace(/[\s\u200B-\u200F\u202A-\u202E]+/g, ' ')
    .trim()
    .toUpperCase();

/** Reads typed degrees along `axis`. Returns NaN for text that is not one such coordinate. */
const parseCoordinate = (text, axis) => {
  const match = COORDINATE_PATTERN.exec(normalizeNumberText(text));
  if (!match) {
    return NaN;
  }
  const [, prefix, degreesText, minutesText = '0', secondsText = '0', suffix] = match;
  const [degrees, minutes, seconds] = [degreesText, minutesText, secondsText].map(part =>
    Number(part.replace(',', '.')),
  );
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > axis.maxDegrees || minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  const signs = [prefix, suffix].filter(sign => sign !== '');
  if (signs.every(sign => sign === '+' || sign === axis.positiveLetter)) {
    return magnitude;
  }
  return signs.every(sign => sign === '-' || sign === axis.negativeLetter) ? -magnitude : NaN;
};

const parseRadius = text => {
  const match = RADIUS_PATTERN.exec(normalizeNumberText(text));
  return match ? Number(match[1].replace(/\D/g, '')) : NaN;
};

/** Splits text such as '41.8781, -87.6298' into two fields. Returns null for one coordinate. */
const splitCoordinatePair = text => {
  const pairText = normalizeNumberText(text.replace(/[()[\]]/g, ''));
  if (pairText.length > MAX_PAIR_LENGTH || COORDINATE_PATTERN.test(pairText)) {
    return null;
  }
  const pairs = [...pairText.matchAll(/[ ,;/]+/g)].map(separator => ({
    lat: pairText.slice(0, separator.index),
    lng: pairText.slice(separator.index + separator[0].length),
  }));
  const isValidPair = ({ lat, lng }) =>
    !Number.isNaN(parseCoordinate(lat, LATITUDE)) && !Number.isNaN(parseCoordinate(lng, LONGITUDE));
  return pairs.find(isValidPair) ?? null;
};

const allowTypedText = (parseText, numberSchema) =>
  z.preprocess(value => (typeof value === 'string' ? parseText(value) : value), numberSchema);

const createCoordinateSchema = (axis, message) =>
  allowTypedText(
    text => parseCoordinate(text, axis),
    z.number(message).min(-axis.maxDegrees, message).max(axis.maxDegrees, message),
  );

const RADIUS_MESSAGE = `Enter a whole number of meters from ${MIN_RADIUS_M} to ${MAX_RADIUS_M}.`;

const siteFieldsSchema = z.object({
  name: nameSchema,
  addressText: createLineSchema(MAX_TEXT_LENGTH, 'Enter an address.').default(''),
  lat: createCoordinateSchema(LATITUDE, 'Enter a latitude from -90 to 90, like 41.8781.'),
  lng: createCoordinateSchema(LONGITUDE, 'Enter a longitude from -180 to 180, like -87.6298.'),
  radiusM: allowTypedText(
    parseRadius,
    z.int(RADIUS_MESSAGE).min(MIN_RADIUS_M, RADIUS_MESSAGE).max(MAX_RADIUS_M, RADIUS_MESSAGE),
  ),
  closingTime: allowNull(createTimeOfDaySchema('Choose a closing time.')),
});

const saveSiteSchema = organizationRequestSchema.extend({
  siteId: clientIdSchema,
  ...siteFieldsSchema.shape,
});

const siteRequestSchema = organizationRequestSchema.extend({ siteId: idSchema });

export { saveSiteSchema, siteFieldsSchema, siteRequestSchema, splitCoordinatePair };
