// A link model gives the duration of each Bluetooth step. A read, a write with response and an MTU
// exchange take two connection intervals each, and a notification takes one.

const INSTANT_LINK_MODEL = {
  firstScanResultMs: 0,
  connectMs: 0,
  discoveryMs: 0,
  connectionIntervalMs: 0,
};

/** Estimates for a phone beside a lock, not measurements. */
const TYPICAL_LINK_MODEL = {
  firstScanResultMs: 500,
  connectMs: 500,
  discoveryMs: 900,
  connectionIntervalMs: 30,
};

export { INSTANT_LINK_MODEL, TYPICAL_LINK_MODEL };
