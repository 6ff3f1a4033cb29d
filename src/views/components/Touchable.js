import { Pressable as NativePressable, StyleSheet } from 'react-native';

/** A button that dims while it is pressed. */
const Touchable = ({ Pressable = NativePressable, style, ...pressableProps }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default Touchable;
