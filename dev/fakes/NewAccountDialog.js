import { useState } from 'react';
import { z } from 'zod';
import FakeDialog from './FakeDialog.js';
import FakeDialogField from './FakeDialogField.js';

const NewAccountDialog = ({ onChoose, onCancel }) => {
  const [displayName, setDisplayName] = useState('Alex Morgan');
  const [email, setEmail] = useState('alex.morgan@example.com');
  const [emailError, setEmailError] = useState(null);

  const submitAccount = () => {
    if (z.email().safeParse(email.trim()).success) {
      onChoose({ displayName: displayName.trim(), email: email.trim() });
    } else {
      setEmailError('Enter an address like name@example.com');
    }
  };

  return (
    <FakeDialog
      title="New test account"
      actions={[{ label: 'Sign in', onPress: submitAccount }]}
      onCancel={onCancel}>
      <FakeDialogField label="Full name" value={displayName} onChangeText={setDisplayName} />
      <FakeDialogField
        label="Email address"
        value={email}
        error={emailError}
        onChangeText={setEmail}
        onSubmitEditing={submitAccount}
        inputMode="email"
        autoCapitalize="none"
      />
    </FakeDialog>
  );
};

export default NewAccountDialog;
