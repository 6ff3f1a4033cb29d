import moment from 'moment-timezone';

/** The IANA time zone at a coordinate. */
const findTimeZone = async ({ lat, lng }) => {
  const { find } = await import('geo-tz');
  const timeZone = find(lat, lng).find(name => moment.tz.zone(name));
  if (!timeZone) {
    throw new Error(`moment-timezone has no data for the zone at lat ${lat}, lng ${lng}`);
  }
  return timeZone;
};

export { findTimeZone };
