import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../assets/colors.js';
import { MIN_TARGET_SIZE, fontSizes, spacing } from '../assets/dimensions.js';

const getButtonStyle = ({ pressed }) => [styles.button, pressed && styles.pressedButton];

/** The iOS picker is an inline view, so this sheet supplies its Cancel and Done buttons. */
const IosPickerSheet = ({ mode, title, value, timeZone, onConfirm, onCancel }) => {
  const [selectedDate, setSelectedDate] = useState(() => new Date(value));
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
        onAccessibilityEscape={onCancel}>
        <View style={styles.toolbar}>
          <Pressable accessibilityRole="button" style={getButtonStyle} onPress={onCancel}>
            <Text style={styles.cancelLabel}>Cancel</Text>
          </Pressable>
          <Text accessibilityRole="header" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Pressable
            accessibilityRole="button"
            style={getButtonStyle}
            onPress={() => onConfirm(selectedDate.getTime())}>
            <Text style={styles.doneLabel}>Done</Text>
          </Pressable>
        </View>
        <NativePicker
          style={styles.picker}
          display="spinner"
          mode={mode}
          value={selectedDate}
          timeZoneName={timeZone}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: { backgroundColor: colors.surface },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  title: {
    flex: 1,
    textAlign: 'center',
    fontSize: fontSizes.label,
    fontWeight: 'bold',
    color: colors.text,
  },
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
  },
  pressedButton: { opacity: 0.5 },
  cancelLabel: { fontSize: fontSizes.label, color: colors.primary },
  doneLabel: { fontSize: fontSizes.label, fontWeight: 'bold', color: colors.primary },
  picker: { alignSelf: 'center' },
});

export default IosPickerSheet;
