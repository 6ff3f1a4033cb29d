import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { describeEvent, summarizeEventDetails } from '../text/eventText.js';
import { joinDetails } from '../text/phrases.js';
import { formatTime } from '../text/timeText.js';
import EventPhoto from './EventPhoto.js';
import ListRow from './ListRow.js';

const EventRow = ({ event }) => {
  const navigation = useNavigation();
  const { title, icon, tone } = describeEvent(event);
  const time = formatTime(event.at, event.timeZone);
  const hasPhoto = Boolean(event.thumbnailUrl ?? event.localPhotoUri);

  const handlePress = () =>
    event.isWaiting
      ? navigation.navigate('syncQueue')
      : navigation.navigate('event', { eventId: event.id });

  return (
    <ListRow
      icon={icon}
      tone={event.auditFlags.length > 0 ? 'error' : tone}
      title={title}
      subtitle={joinDetails([summarizeEventDetails(event), hasPhoto && time])}
      sideText={!hasPhoto && time}
      onPress={handlePress}>
      {hasPhoto && <EventPhoto event={event} isThumbnail />}
    </ListRow>
  );
};

export default memo(EventRow);
