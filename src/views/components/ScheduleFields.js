import { useWatch } from 'react-hook-form';

import ChoiceField from './ChoiceField.js';
import DateTimeField from './DateTimeField.js';
import FormField from './FormField.js';
import Panel from './Panel.js';
import WeekdaysField from './WeekdaysField.js';
import WrappingRow from './WrappingRow.js';

/** The `schedule` fields of the enclosing form. `typeLabels` lists the types on offer. */
const ScheduleFields = ({ typeLabels, timeZone }) => {
  const type = useWatch({ name: 'schedule.type' });
  const timeProps = { Input: DateTimeField, mode: 'time' };
  const dateTimeProps = { Input: DateTimeField, mode: 'datetime', timeZone };
  return (
    <Panel>
      <FormField name="schedule.type" Input={ChoiceField} label="Type" labelsByValue={typeLabels} />
      {type === 'recurring' && (
        <>
          <FormField name="schedule.weekdays" Input={WeekdaysField} label="Days" />
          <WrappingRow>
            <FormField name="schedule.startTime" label="From" {...timeProps} />
            <FormField name="schedule.endTime" label="Until" {...timeProps} />
          </WrappingRow>
        </>
      )}
      {(type === 'timeBound' || type === 'geofenced') && (
        <>
          <FormField name="schedule.startsAt" label="Starts" {...dateTimeProps} />
          <FormField name="schedule.endsAt" label="Ends" {...dateTimeProps} />
        </>
      )}
    </Panel>
  );
};

export default ScheduleFields;
