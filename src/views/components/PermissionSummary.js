import uniqBy from 'lodash-es/uniqBy.js';
import { useWatch } from 'react-hook-form';

import { permissionScheduleSchema } from '../../../functions/domain/schemas/scheduleSchemas.js';
import { describeSchedule } from '../text/scheduleText.js';
import { formatZoneName } from '../text/timeText.js';
import Notice from './Notice.js';

const describeSiteRule = (type, sites, now) => {
  const [site] = sites;
  if (type === 'recurring') {
    return uniqBy(sites, 'timeZone').length === 1
      ? `, ${site.name} time (${formatZoneName(now, site.timeZone)})`
      : ", in each site's local time";
  }
  return type === 'geofenced' && sites.length === 1
    ? ` (within ${site.radiusM} m of ${site.name})`
    : '';
};

/** One sentence for the schedule in the enclosing form, while that schedule is valid. */
const PermissionSummary = ({ sites, timeZone, now }) => {
  const { data: schedule } = permissionScheduleSchema.safeParse(useWatch({ name: 'schedule' }));
  return schedule ? (
    <Notice
      icon="calendar-check"
      message={`${describeSchedule(schedule, timeZone)}${describeSiteRule(schedule.type, sites, now)}`}
    />
  ) : null;
};

export default PermissionSummary;
