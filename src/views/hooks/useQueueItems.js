import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { listQueueItems } from '../../redux/actions/queueActions.js';
import { useIsScreenActive } from './useIsScreenActive.js';

/** The user's queue, or null until it is read. A hidden screen does not follow its changes. */
const useQueueItems = () => {
  const dispatch = useDispatch();
  const isScreenActive = useIsScreenActive();
  const revision = useSelector(state => (isScreenActive ? state.queue.revision : null));
  const [items, setItems] = useState(null);

  useEffect(() => {
    let isCancelled = false;
    if (revision !== null) {
      dispatch(listQueueItems()).then(loadedItems => isCancelled || setItems(loadedItems));
    }
    return () => {
      isCancelled = true;
    };
  }, [dispatch, revision]);

  return items;
};

export { useQueueItems };
