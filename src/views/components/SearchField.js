import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { MIN_TARGET_SIZE, spacing } from '../../assets/dimensions.js';
import { controlStyles } from './controlStyles.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const SearchField = ({ label, value, onChange }) => (
  <View style={styles.bar}>
    <Icon name="magnify" />
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={[controlStyles.inputText, styles.input]}
    />
    {value !== '' && <IconButton label="Clear search" icon="close" onPress={() => onChange('')} />}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    paddingRight: spacing.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE },
});

export default SearchField;
