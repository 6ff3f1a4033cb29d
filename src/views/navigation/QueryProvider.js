import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { createQueryClient } from '../../queries/queryClient.js';
import {
  selectIsServerReachable,
  selectIsSignInNeeded,
} from '../../redux/selectors/sessionSelectors.js';
import { useIsInForeground } from '../hooks/useIsScreenActive.js';

const selectCanQuery = state => selectIsServerReachable(state) && !selectIsSignInNeeded(state);

/** Reloads the lists on screen after an upload, a notification, a reconnect or the background. */
const QueryProvider = ({ children }) => {
  const [queryClient] = useState(createQueryClient);
  const serverChangeCount = useSelector(state => state.sync.serverChangeCount);
  const canQuery = useSelector(selectCanQuery);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (canQuery && isInForeground) {
      queryClient.invalidateQueries();
    }
  }, [canQuery, isInForeground, queryClient, serverChangeCount]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};

export default QueryProvider;
