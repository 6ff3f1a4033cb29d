import { useMemo, useState } from 'react';

import { parseEmailList } from '../../functions/domain/emailList.js';
import { inviteMembersSchema } from '../../functions/domain/schemas/memberSchemas.js';
import { useInviteMembers } from '../queries/memberQueries.js';
import Button from './components/Button.js';
import InviteResults from './components/InviteResults.js';
import MutationStatus from './components/MutationStatus.js';
import Panel from './components/Panel.js';
import RoleField from './components/RoleField.js';
import Screen from './components/Screen.js';
import ScrollContent from './components/ScrollContent.js';
import TextField from './components/TextField.js';
import { useRequestId } from './hooks/useRequestId.js';
import { useUnsavedChangesGuard } from './hooks/useUnsavedChangesGuard.js';
import { formatCount, summarizeNames } from './text/phrases.js';

const describeParsedList = ({ emails, invalidEntries }) => {
  if (emails.length === 0) {
    return 'Type one, or paste a whole crew from a spreadsheet or an email.';
  }
  const found = `${formatCount(emails.length, 'address', 'addresses')} found.`;
  return invalidEntries.length > 0
    ? `${found} Can't read: ${summarizeNames(invalidEntries)}`
    : found;
};

const AddInvites = ({ navigation }) => {
  const inviteMembers = useInviteMembers();
  const getRequestId = useRequestId();
  const [text, setText] = useState('');
  const [role, setRole] = useState('worker');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [results, setResults] = useState(null);
  const parsedList = useMemo(() => parseEmailList(text), [text]);
  const { emails, invalidEntries } = parsedList;
  const error = inviteMembersSchema.shape.emails.safeParse(emails).error?.issues[0].message;
  useUnsavedChangesGuard(text.trim() !== '' && results === null);

  const handleSend = () => {
    setIsSubmitted(true);
    if (!error) {
      const invalidResults = invalidEntries.map(email => ({ email, status: 'invalid' }));
      inviteMembers.submit({ emails, role, requestId: getRequestId({ emails, role }) }, response =>
        setResults([...response.results, ...invalidResults]),
      );
    }
  };

  if (results) {
    return (
      <Screen
        title="Invite Results"
        footer={<Button label="Done" isMain onPress={navigation.goBack} />}>
        <InviteResults results={results} />
      </Screen>
    );
  }

  const sendButton = (
    <Button
      label={emails.length > 1 ? `Send ${emails.length} invites` : 'Send invite'}
      icon="send"
      isMain
      isBusy={inviteMembers.isPending}
      onPress={handleSend}
    />
  );

  return (
    <Screen title="Invite People" footer={sendButton}>
      <MutationStatus mutations={[inviteMembers]} />
      <ScrollContent>
        <Panel>
          <TextField
            label="Email addresses"
            hint={describeParsedList(parsedList)}
            error={isSubmitted ? error : null}
            value={text}
            onChange={setText}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="email-address"
          />
        </Panel>
        <Panel>
          <RoleField value={role} onChange={setRole} />
        </Panel>
      </ScrollContent>
    </Screen>
  );
};

export default AddInvites;
