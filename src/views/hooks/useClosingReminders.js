import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { runInBackground } from '../../redux/actions/errorActions.js';
import { scheduleClosingReminders } from '../../redux/actions/reminderActions.js';
import { selectLocksHeldBy } from '../../redux/selectors/lockSelectors.js';
import { selectUser } from '../../redux/selectors/sessionSelectors.js';

const useClosingReminders = () => {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  // Every refresh yields a new list, so an edited closing time is picked up too.
  const heldLocks = useSelector(state => selectLocksHeldBy(state, user?.userId));

  useEffect(() => {
    if (user) {
      dispatch(runInBackground(scheduleClosingReminders()));
    }
  }, [dispatch, heldLocks, user]);
};

export { useClosingReminders };
