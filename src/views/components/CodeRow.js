import { ActivityIndicator } from 'react-native';

import { colors } from '../../assets/colors.js';
import { CODE_STATUSES } from '../text/codeText.js';
import { joinDetails } from '../text/phrases.js';
import { describeSchedule } from '../text/scheduleText.js';
import IconButton from './IconButton.js';
import ListRow from './ListRow.js';

const CodeRow = ({ code, timeZone, isRevoking, onRevoke }) => {
  const { label, warning, icon, tone, isLive } = CODE_STATUSES[code.status];
  const lines = [
    joinDetails([label, warning]),
    `${'•'.repeat(code.digitCount)} for ${code.assignedUserName}`,
    describeSchedule(code, timeZone),
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={code.label}
      subtitle={lines.join('\n')}
      isMuted={tone === 'neutral'}>
      {isRevoking && <ActivityIndicator color={colors.primary} />}
      {isLive && !isRevoking && (
        <IconButton
          label={`Revoke ${code.label}`}
          icon="delete"
          color={colors.error}
          onPress={onRevoke}
        />
      )}
    </ListRow>
  );
};

export default CodeRow;
