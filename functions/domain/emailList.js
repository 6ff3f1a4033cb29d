import partition from 'lodash-es/partition.js';
import trim from 'lodash-es/trim.js';
import uniq from 'lodash-es/uniq.js';
import { z } from 'zod';

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const QUOTED_DISPLAY_NAME = /"[^"]*" ?</g;
const ENTRY_SEPARATORS = /[,;\t|]/;
const WORD_SEPARATORS = /[\s:<>()[\]"“”«»]+/;
const SURROUNDING_PUNCTUATION = "'.*•";
const ADDRESS_WITHOUT_AT_SIGN = /\w\.[a-z]{2,}$/;
const HEADER_CELL = /^\W*(work |contact )?e-?mails?([ _-]?address(es)?)?\W*$/i;

const emailSchema = z.email().max(254);

const normalizeText = text =>
  text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/[‘’]/g, "'");

/** The form in which addresses are stored and compared. */
const normalizeEmail = email => normalizeText(email).trim().toLowerCase();

const isValidEmail = email => emailSchema.safeParse(email).success;

const splitWords = text =>
  text.split(WORD_SEPARATORS).map(word => trim(word, SURROUNDING_PUNCTUATION));

const resemblesAddress = word => word.includes('@') || ADDRESS_WITHOUT_AT_SIGN.test(word);

const isHeaderRow = line => line.split(ENTRY_SEPARATORS).some(cell => HEADER_CELL.test(cell));

/** In `Name <address>` the name is dropped, unless it is itself a complete address. */
const findEntryCandidates = entry => {
  const addressIndex = Math.max(entry.indexOf('<'), 0);
  return [
    ...splitWords(entry.slice(0, addressIndex)).filter(isValidEmail),
    ...splitWords(entry.slice(addressIndex)).filter(resemblesAddress),
  ];
};

/** What `line` offers as addresses. A person without one yields the whole line, to be reported. */
const findLineCandidates = line => {
  const candidates = line
    .replace(QUOTED_DISPLAY_NAME, '<')
    .split(ENTRY_SEPARATORS)
    .flatMap(findEntryCandidates);
  const isAddressMissing = candidates.length === 0 && /[\p{L}\d]/u.test(line) && !isHeaderRow(line);
  return isAddressMissing ? [line.trim()] : candidates;
};

/** Reads the addresses in text pasted from a spreadsheet or a mail client. */
const parseEmailList = pastedText => {
  const lines = normalizeText(pastedText).split(/[\r\n]+/);
  // Text above a spreadsheet's header row is its title.
  const headerIndex = lines.findIndex(isHeaderRow);
  const candidates = lines
    .filter((line, index) => index > headerIndex || line.includes('@'))
    .flatMap(findLineCandidates);
  const [addresses, invalidEntries] = partition(candidates, isValidEmail);
  return { emails: uniq(addresses.map(normalizeEmail)), invalidEntries: uniq(invalidEntries) };
};

export { isValidEmail, normalizeEmail, parseEmailList };
