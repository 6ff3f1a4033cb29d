import { CODE_STATUSES } from '../text/codeText.js';
import { joinDetails } from '../text/phrases.js';
import { describeSchedule } from '../text/scheduleText.js';
import Button from './Button.js';
import ListRow from './ListRow.js';

const CodeRow = ({ code, timeZone, isRevoking, onRevoke }) => {
  const { label, warning, icon, tone, isLive } = CODE_STATUSES[code.status];
  const lines = [
    joinDetails([label, warning]),
    joinDetails(['•'.repeat(code.digitCount), code.assignedUserName]),
    describeSchedule(code, timeZone),
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={code.label}
      subtitle={lines.join('\n')}
      isMuted={tone === 'neutral'}>
      {isLive && <Button label="Revoke" variant="outline" isBusy={isRevoking} onPress={onRevoke} />}
    </ListRow>
  );
};

export default CodeRow;
