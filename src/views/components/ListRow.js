import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import RoundIcon from './RoundIcon.js';
import Touchable from './Touchable.js';

// Below this width, in units of scaled text, a row gives all its room to the title and subtitle.
const MIN_FULL_LAYOUT_WIDTH = 270;

/** `sideText` and `children` sit at the end of the row. Without `onPress` it is not a button. */
const ListRow = ({
  icon,
  tone,
  title,
  subtitle,
  sideText,
  isMuted,
  children,
  ...pressableProps
}) => {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_LAYOUT_WIDTH;
  const Container = pressableProps.onPress ? Touchable : View;
  const sideLabel = sideText ? <AppText variant="caption">{sideText}</AppText> : null;
  return (
    <Container style={[styles.row, isMuted && styles.muted]} {...pressableProps}>
      {!isCompact && <RoundIcon icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label" color={isMuted && colors.secondaryText}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {isCompact && sideLabel}
      </View>
      {!isCompact && sideLabel}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 76,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  muted: { backgroundColor: colors.mutedSurface },
  text: { flex: 1, gap: 2 },
});

export default ListRow;
