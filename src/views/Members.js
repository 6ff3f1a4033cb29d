import partition from 'lodash-es/partition.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useMembers } from '../queries/memberQueries.js';
import { selectOrganizationName, selectUserId } from '../redux/selectors/sessionSelectors.js';
import Button from './components/Button.js';
import CardStack from './components/CardStack.js';
import ConnectionNotice from './components/ConnectionNotice.js';
import EmptyState from './components/EmptyState.js';
import HeaderAction from './components/HeaderAction.js';
import ListRow from './components/ListRow.js';
import QueryState from './components/QueryState.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import SearchField from './components/SearchField.js';
import { ROLE_ICONS, ROLE_LABELS } from './text/memberText.js';
import { formatCount, joinDetails } from './text/phrases.js';
import { filterBySearch } from './text/search.js';

const getSearchTexts = member => [member.displayName, member.email, ROLE_LABELS[member.role]];

const Members = ({ navigation }) => {
  const members = useMembers();
  const userId = useSelector(selectUserId);
  const organizationName = useSelector(selectOrganizationName);
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(members.data ?? [], searchText, getSearchTexts);
  const [activeMembers, invites] = partition(matches, { status: 'active' });
  const inviteAction = {
    label: 'Invite people',
    icon: 'account-plus',
    onPress: () => navigation.navigate('addInvites'),
  };

  const renderMember = ({ item }) => (
    <ListRow
      icon={ROLE_ICONS[item.role]}
      tone={item.role === 'manager' ? 'accent' : 'neutral'}
      title={item.displayName}
      subtitle={joinDetails([ROLE_LABELS[item.role], item.userId === userId && 'you'])}
      onPress={() => navigation.navigate('member', { userId: item.userId })}
    />
  );

  const renderInvite = ({ item }) => (
    <ListRow
      icon={item.isMailSent ? 'email' : 'email-alert'}
      tone={item.isMailSent ? 'unlocked' : 'error'}
      title={item.email}
      subtitle={joinDetails([
        ROLE_LABELS[item.role],
        item.isMailSent ? 'invited' : 'email not sent',
      ])}
      onPress={() => navigation.navigate('invite', { membershipId: item.id })}
    />
  );

  const firstInvitePrompt = (
    <CardStack>
      <Button {...inviteAction} label="Invite your crew" />
    </CardStack>
  );

  return (
    <Screen title="Team" subtitle={organizationName} action={<HeaderAction {...inviteAction} />}>
      <ConnectionNotice />
      <QueryState queries={[members]}>
        <SearchField label="Search team" value={searchText} onChange={setSearchText} />
        <RowList
          sections={[
            { key: 'invited', title: 'Invited', data: invites, renderItem: renderInvite },
            {
              key: 'active',
              title: formatCount(activeMembers.length, 'member'),
              data: activeMembers,
              renderItem: renderMember,
            },
          ]}
          footer={members.data?.length === 1 ? firstInvitePrompt : null}
          empty={
            <EmptyState
              icon="magnify"
              title="No matches"
              message="Try a name or an email address."
            />
          }
          onRefresh={members.refetch}
        />
      </QueryState>
    </Screen>
  );
};

export default Members;
