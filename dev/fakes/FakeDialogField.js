import { StyleSheet, Text, TextInput, View } from 'react-native';

const FakeDialogField = ({ label, error, ...inputProps }) => (
  <View style={styles.field}>
    <Text style={styles.label}>{label}</Text>
    <TextInput aria-label={label} autoCorrect={false} style={styles.input} {...inputProps} />
    {error && <Text style={styles.error}>{error}</Text>}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 4 },
  label: { fontSize: 14, color: '#444746' },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: '#747775',
    fontSize: 16,
    color: '#1F1F1F',
  },
  error: { fontSize: 14, color: '#B3261E' },
});

export default FakeDialogField;
