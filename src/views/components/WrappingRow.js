import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../assets/dimensions.js';

/** Two controls side by side. They stack when their labels do not fit. */
const WrappingRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});

export default WrappingRow;
