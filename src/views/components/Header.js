import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../assets/colors.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const Header = ({ title, subtitle, action, onBack }) => {
  const insets = useSafeAreaInsets();
  const textProps = { color: colors.onPrimary, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {onBack && (
        <Touchable aria-label="Back" onPress={() => onBack()} style={styles.back}>
          <Icon name="arrow-left" size={30} color={colors.onPrimary} />
        </Touchable>
      )}
      <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
        <AppText role="heading" variant="title" numberOfLines={2} {...textProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1} {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', backgroundColor: colors.primary },
  back: { width: 60, alignItems: 'center', justifyContent: 'center' },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 68,
    paddingVertical: spacing.tiny,
    paddingRight: spacing.small,
  },
  titlesWithoutBack: { paddingLeft: spacing.medium },
});

export default Header;
