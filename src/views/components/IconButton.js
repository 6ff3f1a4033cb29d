import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../assets/dimensions.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const IconButton = ({ label, icon, color, onPress }) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
