import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../../assets/colors.js';

/** Decorative: the text or label beside an icon carries its meaning. */
const Icon = ({ name, size = 26, color = colors.secondaryText }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
