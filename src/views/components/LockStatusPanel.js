import upperFirst from 'lodash-es/upperFirst.js';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors, tones } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import { hasLowBattery } from '../../redux/selectors/attentionSelectors.js';
import { selectUserId } from '../../redux/selectors/sessionSelectors.js';
import {
  describeConfirmation,
  formatBattery,
  getHolderLabel,
  LOCK_STATES,
} from '../text/lockText.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Panel from './Panel.js';
import RoundIcon from './RoundIcon.js';

const describeConnection = ({ isInRange, problemReason }) => {
  if (problemReason) {
    return { icon: 'bluetooth-off', value: problemReason === 'bluetoothOff' ? 'Off' : 'Blocked' };
  }
  if (isInRange === null) {
    return { icon: 'bluetooth-audio', value: 'Searching…' };
  }
  return isInRange
    ? { icon: 'bluetooth-connect', value: 'In range' }
    : { icon: 'bluetooth-off', value: 'Not nearby' };
};

const LockStatusPanel = ({ lock, connection, now }) => {
  const userId = useSelector(selectUserId);
  const { label, icon, tone } = LOCK_STATES[lock.state];
  const facts = [
    { name: 'Responsible', icon: 'account', value: getHolderLabel(lock, userId) },
    {
      name: 'Battery',
      icon: hasLowBattery(lock) ? 'battery-alert' : 'battery',
      value: formatBattery(lock.battery),
      color: hasLowBattery(lock) ? colors.error : undefined,
    },
    { name: 'Bluetooth', ...describeConnection(connection) },
  ];

  return (
    <Panel>
      <View style={styles.state}>
        <RoundIcon icon={icon} tone={tone} size={96} />
        <AppText variant="title" color={tones[tone].foreground}>
          {label}
        </AppText>
        <AppText variant="caption" isCentered>
          {upperFirst(describeConfirmation(lock, now))}
        </AppText>
      </View>
      <View style={styles.facts}>
        {facts.map(fact => (
          <View
            key={fact.name}
            accessible
            aria-label={`${fact.name}: ${fact.value}`}
            style={styles.fact}>
            <Icon name={fact.icon} size={22} color={fact.color ?? colors.text} />
            <AppText variant="label" color={fact.color} isCentered>
              {fact.value}
            </AppText>
            <AppText variant="caption">{fact.name}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.tiny },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingTop: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  fact: { flexGrow: 1, alignItems: 'center', maxWidth: '100%' },
});

export default LockStatusPanel;
