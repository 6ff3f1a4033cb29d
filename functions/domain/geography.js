import { getDistance } from 'geolib';

const MAX_ACCURACY_M = 100;

/** Distance from `position` to the center of `site`, in whole meters. */
const getDistanceM = (position, site) =>
  getDistance({ lat: position.lat, lng: position.lng }, { lat: site.lat, lng: site.lng });

/** The reason why `position` does not prove presence on `site`, or null if it does. */
const getOffSiteReason = (position, site) => {
  if (!position) {
    return 'locationNeeded';
  }
  // iOS reports an invalid fix as a negative accuracy.
  const isAccurate =
    Number.isFinite(position.accuracyM) &&
    position.accuracyM >= 0 &&
    position.accuracyM <= MAX_ACCURACY_M;
  if (!isAccurate) {
    return 'locationInaccurate';
  }
  return getDistanceM(position, site) <= site.radiusM ? null : 'outsideSiteArea';
};

const isOnSite = (position, site) => getOffSiteReason(position, site) === null;

export { getDistanceM, getOffSiteReason, isOnSite, MAX_ACCURACY_M };
