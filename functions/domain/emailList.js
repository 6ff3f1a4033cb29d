import partition from 'lodash-es/partition.js';
import trim from 'lodash-es/trim.js';
import uniq from 'lodash-es/uniq.js';
import { z } from 'zod';

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const QUOTED_DISPLAY_NAME = /"[^"]*" ?</g;
const WORD_SEPARATORS = /[\s,;:|<>()[\]"“”«»]+/;
const SURROUNDING_PUNCTUATION = "'.*•";
const ADDRESS_WITHOUT_AT_SIGN = /\w\.[a-z]{2,}$/;
const HEADER_ROW = /\be-?mails?\b/i;

const emailSchema = z.email().max(254);

const normalizeText = text =>
  text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/[‘’]/g, "'");

/** The form in which addresses are stored and compared. */
const normalizeEmail = email => normalizeText(email).trim().toLowerCase();

const isValidEmail = email => emailSchema.safeParse(email).success;

/** The words of `line` that were meant as addresses. Names beside an address are dropped. */
const findAddressCandidates = line => {
  const words = line
    .replace(QUOTED_DISPLAY_NAME, '<')
    .split(WORD_SEPARATORS)
    .map(word => trim(word, SURROUNDING_PUNCTUATION))
    .filter(word => word !== '');
  const candidates = words.filter(word => word.includes('@') || ADDRESS_WITHOUT_AT_SIGN.test(word));
  const isAddressMissing = candidates.length === 0 && words.length > 0 && !HEADER_ROW.test(line);
  return isAddressMissing ? [line.trim()] : candidates;
};

/** Reads the addresses in text pasted from a spreadsheet or a mail client. */
const parseEmailList = pastedText => {
  const candidates = normalizeText(pastedText)
    .split(/[\r\n]+/)
    .flatMap(findAddressCandidates);
  const [addresses, invalidEntries] = partition(candidates, isValidEmail);
  return { emails: uniq(addresses.map(normalizeEmail)), invalidEntries: uniq(invalidEntries) };
};

export { isValidEmail, normalizeEmail, parseEmailList };
