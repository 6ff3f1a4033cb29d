import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getAuditFlagLabel } from '../../../functions/domain/eventLabels.js';
import { spacing } from '../../assets/dimensions.js';
import { selectIsManager } from '../../redux/selectors/sessionSelectors.js';
import { listEventFacts } from '../text/eventFacts.js';
import { describeEvent, isPhotoMissing } from '../text/eventText.js';
import { formatExactTime } from '../text/timeText.js';
import ActionCard from './ActionCard.js';
import AppText from './AppText.js';
import EventPhoto from './EventPhoto.js';
import Notice from './Notice.js';
import Panel from './Panel.js';
import RoundIcon from './RoundIcon.js';
import ScrollContent from './ScrollContent.js';

const EventDetails = ({ event }) => {
  const navigation = useNavigation();
  const isManager = useSelector(selectIsManager);
  const { title, icon, tone } = describeEvent(event);
  return (
    <ScrollContent>
      <Panel style={styles.summary}>
        <RoundIcon icon={icon} tone={tone} />
        <View style={styles.summaryText}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{formatExactTime(event.at, event.timeZone)}</AppText>
        </View>
      </Panel>
      {event.auditFlags.map(flag => (
        <Notice key={flag} icon="flag" tone="error" message={getAuditFlagLabel(flag)} />
      ))}
      {isPhotoMissing(event) && (
        <Notice
          icon="image-off"
          tone="unlocked"
          message="The photo is missing. The phone that unlocked hasn't uploaded one."
        />
      )}
      {event.photoUrl && <EventPhoto event={event} />}
      <Panel>
        {listEventFacts(event).map(([label, value]) => (
          <View key={label} accessible>
            <AppText variant="caption">{label}</AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
      </Panel>
      {isManager && event.userId && (
        <ActionCard
          label={`All of ${event.userName}'s activity`}
          icon="history"
          onPress={() => navigation.push('filteredEvents', { filters: { userId: event.userId } })}
        />
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flex: 1, gap: spacing.tiny },
});

export default EventDetails;
