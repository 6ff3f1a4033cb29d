import mapValues from 'lodash-es/mapValues.js';
import moment from 'moment-timezone';
import { useSelector, useStore } from 'react-redux';

import { permissionFieldsSchema } from '../../../functions/domain/schemas/permissionSchemas.js';
import { selectSitesOfLocks, selectTimeZoneOfLocks } from '../../redux/selectors/siteSelectors.js';
import { createScheduleDefaults } from '../scheduleDefaults.js';
import { useScreenForm } from './useScreenForm.js';

/** The form for `permission`, or for a new one that starts with `userId` or `lockId` chosen. */
const usePermissionForm = ({ permission, userId = permission?.userId, lockId }, now) => {
  const store = useStore();
  const getTimeZone = lockIds => selectTimeZoneOfLocks(store.getState(), lockIds);
  const initialLockIds = permission?.lockIds ?? (lockId ? [lockId] : []);
  const defaults = {
    type: 'recurring',
    ...createScheduleDefaults(now, getTimeZone(initialLockIds)),
  };
  const form = useScreenForm(permissionFieldsSchema, {
    userIds: userId ? [userId] : [],
    lockIds: initialLockIds,
    schedule: mapValues(defaults, (defaultValue, name) => permission?.[name] ?? defaultValue),
  });

  const lockIds = form.watch('lockIds');
  const sites = useSelector(state => selectSitesOfLocks(state, lockIds));
  const timeZone = getTimeZone(lockIds);
  const { isSubmitted } = form.formState;

  /** Locks in another zone keep the dates and times that the manager sees on screen. */
  const changeLocks = nextLockIds => {
    const nextTimeZone = getTimeZone(nextLockIds);
    if (nextTimeZone !== timeZone) {
      for (const name of ['schedule.startsAt', 'schedule.endsAt']) {
        const localTime = moment.tz(form.getValues(name), timeZone);
        form.setValue(name, localTime.tz(nextTimeZone, true).valueOf());
      }
    }
    form.setValue('lockIds', nextLockIds, { shouldDirty: true, shouldValidate: isSubmitted });
  };

  return { form, sites, timeZone, changeLocks };
};

export { usePermissionForm };
