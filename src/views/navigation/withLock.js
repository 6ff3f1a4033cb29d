import { useSelector } from 'react-redux';

import { selectLock } from '../../redux/selectors/lockSelectors.js';
import { selectSite } from '../../redux/selectors/siteSelectors.js';
import MissingItem from '../components/MissingItem.js';

/**
 * Hands `LockScreen` the `lock` of the route's `lockId` and its `site`. A refresh can remove either
 * at any time. A lock that is unnamed or retired may have no site, which only its editor accepts.
 */
const withLock = (LockScreen, { isSiteOptional = false } = {}) => {
  const LockRoute = screenProps => {
    const lock = useSelector(state => selectLock(state, screenProps.route.params.lockId));
    const site = useSelector(state => selectSite(state, lock?.siteId));
    return lock && (site || isSiteOptional) ? (
      <LockScreen key={lock.id} lock={lock} site={site} {...screenProps} />
    ) : (
      <MissingItem title="Lock" />
    );
  };
  return LockRoute;
};

export { withLock };
