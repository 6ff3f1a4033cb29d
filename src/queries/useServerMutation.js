import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { getBackoffDelay } from '../backoff.js';
import { AppError } from '../errors.js';
import { reportUnexpectedError, runInBackground } from '../redux/actions/errorActions.js';
import { callServer } from '../redux/actions/serverActions.js';
import { refreshSnapshot } from '../redux/actions/snapshotActions.js';

const SLOW_REQUEST_MS = 4000;

const isRetryable = error => error.reason === 'serverUnreachable';

/**
 * A change that retries until the server responds, the user cancels or the screen closes.
 * `createThunk(input)` performs it. Success waits for the reload of `awaitedData`, so that the next
 * screen already shows the change: 'snapshot', 'lists' or null.
 */
const useRetryingMutation = (createThunk, awaitedData) => {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const activeRequestRef = useRef(null);
  const [delayedRequest, setDelayedRequest] = useState(null);

  const sendRequest = async request => {
    if (activeRequestRef.current !== request) {
      throw new AppError('cancelled');
    }
    const slowTimer = setTimeout(() => setDelayedRequest(request), SLOW_REQUEST_MS);
    try {
      return await dispatch(createThunk(request.input));
    } catch (error) {
      if (isRetryable(error)) {
        setDelayedRequest(request);
      }
      throw error;
    } finally {
      clearTimeout(slowTimer);
    }
  };

  const reloadData = () => {
    // Any change may give a lock a new config, which only the snapshot carries.
    const reloads = {
      snapshot: dispatch(runInBackground(refreshSnapshot())),
      lists: queryClient.invalidateQueries(),
    };
    return reloads[awaitedData];
  };

  const mutation = useMutation({
    mutationFn: sendRequest,
    retry: (_failureCount, error) => isRetryable(error),
    retryDelay: getBackoffDelay,
    onSuccess: () => {
      setDelayedRequest(null);
      return reloadData();
    },
    onError: error => dispatch(reportUnexpectedError(error, 'mutation')),
    onSettled: (_result, _error, request) => {
      if (activeRequestRef.current === request) {
        activeRequestRef.current = null;
      }
    },
  });

  useEffect(
    () => () => {
      activeRequestRef.current = null;
    },
    [],
  );

  /** Ignored while a request is pending. */
  const submit = (input, onSuccess) => {
    if (activeRequestRef.current === null) {
      activeRequestRef.current = { input };
      mutation.mutate(activeRequestRef.current, { onSuccess });
    }
  };

  const cancel = () => {
    activeRequestRef.current = null;
    mutation.reset();
    // The request may have arrived although its response did not.
    reloadData();
  };

  return {
    submit,
    cancel,
    input: mutation.variables?.input,
    error: mutation.error,
    isPending: mutation.isPending,
    isDelayed: mutation.isPending && delayedRequest === mutation.variables,
  };
};

const useServerMutation = (functionName, awaitedData) =>
  useRetryingMutation(input => callServer(functionName, input), awaitedData);

export { useRetryingMutation, useServerMutation };
