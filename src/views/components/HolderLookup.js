import { useNavigation } from '@react-navigation/native';

import { formatTime, toSiteDate } from '../text/timeText.js';
import Button from './Button.js';
import CardStack from './CardStack.js';
import DateTimeField from './DateTimeField.js';
import Notice from './Notice.js';
import Panel from './Panel.js';

const describeHolderAt = ({ time, periods, lock, timeZone }) => {
  const timeText = formatTime(time, timeZone);
  const period = periods.find(
    ({ startEvent, endEvent }) =>
      startEvent.at <= time && (endEvent === null || time < endEvent.at),
  );
  // Keypad use and offline unlocks after this point may not have been reported.
  const caveat =
    time > lock.lastSeenAt ? " The lock hasn't reported since, so this may change." : '';
  return period
    ? { icon: 'account', message: `${period.userName} was responsible at ${timeText}.${caveat}` }
    : { icon: 'lock', tone: 'locked', message: `The log shows it locked at ${timeText}.${caveat}` };
};

/** Says who held `lock` at `time`. `periods` are those of that day, once they have loaded. */
const HolderLookup = ({ lock, timeZone, time, periods, onTimeChange }) => {
  const navigation = useNavigation();

  const openDayLog = () => {
    const date = toSiteDate(time, timeZone);
    navigation.push('filteredEvents', {
      filters: { lockId: lock.id, fromDate: date, toDate: date },
    });
  };

  return (
    <CardStack>
      <Panel>
        <DateTimeField
          label="Who had it at"
          mode="datetime"
          timeZone={timeZone}
          emptyLabel="Choose a day and time"
          value={time}
          onChange={onTimeChange}
        />
        {time !== null && periods && (
          <>
            <Notice {...describeHolderAt({ time, periods, lock, timeZone })} />
            <Button label="See that day's log" variant="outline" onPress={openDayLog} />
          </>
        )}
      </Panel>
    </CardStack>
  );
};

export default HolderLookup;
