import { parseEmailList } from '../../functions/domain/emailList.js';

test.each([
  ['commas', 'ann@example.com, bo@example.com,'],
  ['semicolons', 'ann@example.com;bo@example.com'],
  ['spaces', 'ann@example.com bo@example.com'],
  ['Windows line breaks', 'ann@example.com\r\n\r\nbo@example.com\r\n'],
  ['duplicates in any case', 'Ann@Example.com, bo@example.com, ANN@example.com'],
  ['display names', 'Ann Ng <ann@example.com>, Bo Li <bo@example.com>'],
  ['quoted names', '"Ng, Ann" <ann@example.com>; "bo@old.example" <bo@example.com>'],
  ['unquoted names with commas', 'Ng, Ann <ann@example.com>; Li, B.J. <bo@example.com>'],
  ['names that look like addresses', 'ann.ng <ann@example.com>, Bo @ Acme <bo@example.com>'],
  [
    'spreadsheet rows',
    'Name\tE-mail\tPhone\nAnn Ng\tann@example.com\t555-0100\nBo\tbo@example.com',
  ],
  ['a title row', 'Crew list\nName,Email\nAnn,ann@example.com\nBo,bo@example.com'],
  ['quoted cells', '"Ng, Ann","ann@example.com"\n\'bo@example.com\''],
  ['mailto links', 'mailto:ann@example.com, Bo <MAILTO:bo@example.com>'],
  ['a sentence', 'Please add ann@example.com and (bo@example.com).'],
  ['invisible characters', '\uFEFFann@example.com\u200B,\u00A0\u202Abo@example.com\u202C'],
  ['full-width characters', 'ann＠example.com，bo@example.com'],
])('reads a list with %s', (_description, pastedText) => {
  expect(parseEmailList(pastedText)).toEqual({
    emails: ['ann@example.com', 'bo@example.com'],
    invalidEntries: [],
  });
});

test('keeps apostrophes and plus signs in an address', () => {
  expect(parseEmailList('o’brien+site@example.com').emails).toEqual(["o'brien+site@example.com"]);
});

test.each(['bo@example', 'bo@@example.com', 'bo.example.com'])(
  'reports %s beside a valid address',
  entry => {
    expect(parseEmailList(`ann@example.com, ${entry}`)).toEqual({
      emails: ['ann@example.com'],
      invalidEntries: [entry],
    });
  },
);

test('reports a row that has a name but no address', () => {
  expect(parseEmailList('Ann\tann@example.com\nBo Li\t').invalidEntries).toEqual(['Bo Li']);
});

test('finds nothing in separators alone', () => {
  expect(parseEmailList(' ,;\n\t')).toEqual({ emails: [], invalidEntries: [] });
});
