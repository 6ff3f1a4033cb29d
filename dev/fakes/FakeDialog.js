import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

/** Stands in for a system dialog. `actions` is a list of `{ label, onPress }`. */
const FakeDialog = ({ title, actions, onCancel, children }) => (
  <Modal transparent onRequestClose={onCancel}>
    <View style={styles.backdrop}>
      <View style={styles.panel}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        {children}
        <View style={styles.actions}>
          {[{ label: 'Cancel', onPress: onCancel }, ...actions].map(({ label, onPress }) => (
            <Pressable key={label} role="button" onPress={() => onPress()} style={styles.action}>
              <Text style={styles.actionLabel}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: '#00000080' },
  panel: { maxHeight: '88%', gap: 12, padding: 20, borderRadius: 24, backgroundColor: 'white' },
  title: { fontSize: 20, color: '#1F1F1F' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 14 },
  actionLabel: { fontSize: 15, fontWeight: '600', color: '#0B57D0' },
});

export default FakeDialog;
