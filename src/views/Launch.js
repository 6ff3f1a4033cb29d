import { Image, StyleSheet, View } from 'react-native';

import { colors } from '../assets/colors.js';
import logo from '../assets/images/logo.png';

/** Continues the native launch screen while the stored session is read. */
const Launch = () => (
  <View style={styles.screen}>
    <Image source={logo} alt="Yardkey" style={styles.logo} />
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  logo: { width: 128, height: 128 },
});

export default Launch;
