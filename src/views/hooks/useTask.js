import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { reportUnexpectedError } from '../../redux/actions/errorActions.js';

/** Tracks the progress and error of `performTask`. A second `run` during the first is ignored. */
const useTask = performTask => {
  const dispatch = useDispatch();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  const run = async (...taskArguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await performTask(...taskArguments);
    } catch (taskError) {
      dispatch(reportUnexpectedError(taskError, 'task'));
      setError(taskError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning, error };
};

export { useTask };
