import { randomInt } from 'node:crypto';

/** A uniformly random string of `digitCount` digits. Leading zeros are part of the code. */
const generateCodeDigits = digitCount =>
  String(randomInt(10 ** digitCount)).padStart(digitCount, '0');

export { generateCodeDigits };
