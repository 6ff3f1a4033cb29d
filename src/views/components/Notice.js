import { StyleSheet, View } from 'react-native';

import { tones } from '../../assets/colors.js';
import { MAX_PINNED_FONT_SCALE, radii, spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** A tinted message. `isStrip` makes it span the screen; `action` is the props of a Button. */
const Notice = ({ icon, tone = 'accent', message, action, isStrip }) => {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, isStrip && styles.strip, { backgroundColor: background }]}>
      <View style={styles.line}>
        <Icon name={icon} size={22} color={foreground} />
        <AppText
          variant="caption"
          color={foreground}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="neutral" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { gap: spacing.small, padding: spacing.small, borderRadius: radii.card },
  strip: { paddingHorizontal: spacing.medium, borderRadius: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  message: { flex: 1 },
});

export default Notice;
