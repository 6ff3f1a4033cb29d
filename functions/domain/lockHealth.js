/** A battery below this percentage is low. */
const LOW_BATTERY_PERCENT = 30;

/** Converts a lock's raw reading to a percentage. Locks report -1 or 255 for "not measured". */
const normalizeBattery = rawReading =>
  Number.isInteger(rawReading) && rawReading >= 0 && rawReading <= 100 ? rawReading : null;

export { LOW_BATTERY_PERCENT, normalizeBattery };
