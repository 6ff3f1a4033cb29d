import moment from 'moment-timezone';

/** The first closing time of `site` after `afterMs`, or null if the site has none. */
const getNextClosingTime = (site, afterMs) => {
  if (!site.closingTime) {
    return null;
  }
  const getClosingTime = dayOffset => {
    const date = moment.tz(afterMs, site.timeZone).add(dayOffset, 'days').format('YYYY-MM-DD');
    return moment.tz(`${date}T${site.closingTime}`, site.timeZone).valueOf();
  };
  const sameDayClosingTime = getClosingTime(0);
  return sameDayClosingTime > afterMs ? sameDayClosingTime : getClosingTime(1);
};

export { getNextClosingTime };
