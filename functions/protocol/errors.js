/** Bytes from another party are malformed or fail authentication. */
class ProtocolError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'ProtocolError';
  }
}

/** Runs a library call on untrusted bytes, and throws ProtocolError whatever the library throws. */
const parseUntrusted = (parse, errorMessage) => {
  try {
    return parse();
  } catch (cause) {
    throw new ProtocolError(errorMessage, { cause });
  }
};

export { ProtocolError, parseUntrusted };
