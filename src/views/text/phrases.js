const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

const formatDistance = distanceM =>
  distanceM < 1000
    ? `${Math.round(distanceM)} m`
    : `${(distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0)} km`;

const summarizeNames = names =>
  names.length > 2 ? `${names[0]} and ${names.length - 1} more` : names.join(', ');

/** Joins the parts of a row's second line, leaving out the empty ones. */
const joinDetails = parts => parts.filter(Boolean).join(' · ');

export { formatCount, formatDistance, joinDetails, summarizeNames };
