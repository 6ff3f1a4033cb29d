import { StyleSheet, Text } from 'react-native';

import { colors } from '../../assets/colors.js';
import { fontSizes, MAX_PINNED_FONT_SCALE } from '../../assets/dimensions.js';

const LARGE_VARIANTS = ['display', 'title'];

const AppText = ({ variant = 'body', color, isCentered, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? MAX_PINNED_FONT_SCALE : undefined}
    style={[styles[variant], color && { color }, isCentered && styles.centered, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  display: { color: colors.text, fontSize: fontSizes.display, fontWeight: 'bold' },
  title: { color: colors.text, fontSize: fontSizes.title, fontWeight: 'bold' },
  label: { color: colors.text, fontSize: fontSizes.label, fontWeight: 'bold' },
  body: { color: colors.text, fontSize: fontSizes.label },
  caption: { color: colors.secondaryText, fontSize: fontSizes.body },
  tab: { fontSize: fontSizes.tab, fontWeight: 'bold' },
  centered: { textAlign: 'center' },
});

export default AppText;
