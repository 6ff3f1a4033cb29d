import { StyleSheet, View } from 'react-native';

import { tones } from '../../assets/colors.js';
import { MIN_TARGET_SIZE, radii } from '../../assets/dimensions.js';
import Icon from './Icon.js';

const RoundIcon = ({ icon, tone = 'neutral', size = MIN_TARGET_SIZE }) => (
  <View
    style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].background }]}>
    <Icon name={icon} size={Math.round(size * 0.55)} color={tones[tone].foreground} />
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});

export default RoundIcon;
