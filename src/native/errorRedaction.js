const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 50;
const REPLACEMENT = '[redacted]';

const EMAIL_PATTERN = /\S+(@|%40)\S+/g;
// Keys, credentials, tokens and photos, in base64 or hex.
const ENCODED_DATA_PATTERN = /[\w+/=-]{20,}/g;
const IDENTIFIER_PATTERN = /^[a-z]{1,32}$/i;
// Keypad codes, with or without separators, and also coordinates and lists of bytes.
const DIGITS_PATTERN = /\d[\d ,.-]{4,}\d/g;
// A Hermes frame: "    at unlock (address at index.android.bundle:1:5821)".
const FRAME_PATTERN = /^ +at (.+?) \((?:address at )?(.+):(\d+):(\d+)\)$/;

const redactText = text =>
  text
    // The margin keeps a secret that straddles the final cut long enough to be recognized.
    .slice(0, MAX_MESSAGE_LENGTH * 4)
    .replace(EMAIL_PATTERN, REPLACEMENT)
    .replace(ENCODED_DATA_PATTERN, match => (IDENTIFIER_PATTERN.test(match) ? match : REPLACEMENT))
    .replace(DIGITS_PATTERN, REPLACEMENT)
    .slice(0, MAX_MESSAGE_LENGTH);

const listFrameLines = stack =>
  stack
    .split('\n')
    .filter(line => FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT);

/**
 * Returns a new Error with the name, the redacted message and the stack frames of `error`, which
 * can be any thrown value. Its cause and other properties are dropped.
 */
const redactError = error => {
  const redactedError = new Error(redactText(String(error?.message ?? error)));
  redactedError.name = error instanceof Error ? error.name : 'NonError';
  redactedError.stack = [String(redactedError), ...listFrameLines(String(error?.stack))].join('\n');
  return redactedError;
};

const parseStackFrames = stack =>
  listFrameLines(stack).map(frameLine => {
    const [, functionName, path, line, column] = FRAME_PATTERN.exec(frameLine);
    return {
      functionName,
      fileName: path.split('/').pop(),
      line: Number(line),
      column: Number(column),
    };
  });

export { parseStackFrames, redactError };
