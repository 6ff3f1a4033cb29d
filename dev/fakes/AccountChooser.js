import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { DEMO_PEOPLE } from '../seed/demoPeople.js';
import FakeDialog from './FakeDialog.js';
import NewAccountDialog from './NewAccountDialog.js';

const AccountChooser = ({ onChoose, onCancel }) => {
  const [isNewAccount, setIsNewAccount] = useState(false);

  if (isNewAccount) {
    return <NewAccountDialog onChoose={onChoose} onCancel={onCancel} />;
  }

  return (
    <FakeDialog
      title="Choose a test account"
      actions={[{ label: 'New account', onPress: () => setIsNewAccount(true) }]}
      onCancel={onCancel}>
      <ScrollView>
        {Object.values(DEMO_PEOPLE).map(person => (
          <Pressable
            key={person.email}
            role="button"
            onPress={() => onChoose(person)}
            style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}>
            <Text style={styles.name}>{person.displayName}</Text>
            <Text style={styles.summary}>{person.summary}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </FakeDialog>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 50, justifyContent: 'center', borderBottomWidth: 1, borderColor: '#E3E3E3' },
  pressedRow: { backgroundColor: '#F0F4F9' },
  name: { fontSize: 15, fontWeight: '600', color: '#1F1F1F' },
  summary: { fontSize: 13, color: '#444746' },
});

export default AccountChooser;
