import { HttpsError } from 'firebase-functions/v2/https';

import { REFUSAL_REASONS } from './domain/reasons.js';

/** An expected failure. The app turns `reason`, a key of REFUSAL_REASONS, into the user's words. */
class Refusal extends HttpsError {
  constructor(reason, details = {}) {
    super(REFUSAL_REASONS[reason], `Request refused: ${reason}`, { reason, ...details });
  }
}

export { Refusal };
