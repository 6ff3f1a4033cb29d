import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { callServer } from '../redux/actions/serverActions.js';

/** A hidden screen's query does not reload; it catches up when the screen is shown again. */
const useQueryOptions = (functionName, input, isEnabled = true) => ({
  queryKey: [functionName, input],
  enabled: useIsFocused() && isEnabled,
});

const useServerQuery = (
  functionName,
  input,
  { createThunk = callServer, isEnabled, ...options } = {},
) => {
  const dispatch = useDispatch();
  return useQuery({
    ...useQueryOptions(functionName, input, isEnabled),
    queryFn: () => dispatch(createThunk(functionName, input)),
    ...options,
  });
};

const usePagedServerQuery = (functionName, input, options) => {
  const dispatch = useDispatch();
  return useInfiniteQuery({
    ...useQueryOptions(functionName, input),
    queryFn: ({ pageParam }) => dispatch(callServer(functionName, { ...input, cursor: pageParam })),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  });
};

export { usePagedServerQuery, useServerQuery };
