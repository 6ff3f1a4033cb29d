import { StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import RoundIcon from './RoundIcon.js';
import Touchable from './Touchable.js';

/** `children` sit at the end of the row. Without `onPress` the row is plain text. */
const ListRow = ({ icon, tone, title, subtitle, isMuted, children, ...pressableProps }) => {
  const Container = pressableProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, isMuted && styles.muted]} {...pressableProps}>
      <RoundIcon icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label" color={isMuted && colors.secondaryText} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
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
