/** An expected failure. `reason` is a fixed code that a view turns into the user's words. */
class AppError extends Error {
  constructor(reason, { cause, details = {} } = {}) {
    super(`Operation failed with reason "${reason}"`, { cause });
    this.name = 'AppError';
    this.reason = reason;
    this.details = details;
  }
}

/** The server received a request and refused it, so a retry would be refused too. */
class RefusalError extends AppError {}

export { AppError, RefusalError };
