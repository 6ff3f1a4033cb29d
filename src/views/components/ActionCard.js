import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Panel from './Panel.js';
import Touchable from './Touchable.js';

const ActionCard = ({ label, detail, icon = 'chevron-right', isDestructive, isBusy, onPress }) => {
  const color = isDestructive ? colors.error : undefined;
  return (
    <Touchable disabled={isBusy} onPress={() => onPress()}>
      <Panel style={styles.card}>
        <View style={styles.text}>
          <AppText variant="label" color={color}>
            {label}
          </AppText>
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </View>
        {isBusy ? <ActivityIndicator color={colors.primary} /> : <Icon name={icon} color={color} />}
      </Panel>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: spacing.small,
  },
  text: { flex: 1, gap: 2 },
});

export default ActionCard;
