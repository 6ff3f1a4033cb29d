import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { MAIN_ACTION_HEIGHT, radii, spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const HeaderAction = ({ label, icon, badge, isBusy, onPress }) => (
  <Touchable aria-label={label} disabled={isBusy} onPress={() => onPress()} style={styles.action}>
    {isBusy ? (
      <ActivityIndicator color={colors.text} />
    ) : (
      <Icon name={icon} size={30} color={colors.text} />
    )}
    {badge !== undefined && (
      <View style={[styles.badge, badge === 0 && styles.emptyBadge]}>
        <AppText
          variant="caption"
          color={badge === 0 ? colors.text : colors.onPrimary}
          maxFontSizeMultiplier={1.2}
          style={styles.badgeText}>
          {badge}
        </AppText>
      </View>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  action: {
    width: MAIN_ACTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  badge: {
    position: 'absolute',
    top: spacing.tiny,
    right: spacing.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  emptyBadge: { backgroundColor: colors.surface },
  badgeText: { fontWeight: 'bold' },
});

export default HeaderAction;
