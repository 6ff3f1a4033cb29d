import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useActiveMembers } from '../../queries/memberQueries.js';
import { selectIsManager } from '../../redux/selectors/sessionSelectors.js';
import { selectSitesWithLocks } from '../../redux/selectors/siteSelectors.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { NO_FILTERS } from '../text/filterText.js';
import {
  buildLockSections,
  buildMemberSections,
  buildSiteSections,
  prependAnyOption,
} from '../text/selectionSections.js';
import { addDays, toSiteDate } from '../text/timeText.js';
import Button from './Button.js';
import ChoiceField from './ChoiceField.js';
import DateTimeField from './DateTimeField.js';
import Panel from './Panel.js';
import SelectField from './SelectField.js';
import WrappingRow from './WrappingRow.js';

/** Edits a draft of `filters`. Only managers see other people's events, and so a person filter. */
const EventFilterFields = ({ filters, onApply }) => {
  const members = useActiveMembers({ isEnabled: useSelector(selectIsManager) }).data;
  const now = useCurrentTime();
  const sites = useSelector(selectSitesWithLocks);
  const [draft, setDraft] = useState(filters);
  const updateDraft = changes => setDraft({ ...draft, ...changes });
  const { siteId, lockId, userId, fromDate, toDate } = draft;

  const chosenSites = siteId ? sites.filter(site => site.id === siteId) : sites;
  const timeZone = chosenSites[0]?.timeZone;
  const today = toSiteDate(now, timeZone);
  const labelsByFromDate = {
    [today]: 'Today',
    [addDays(today, -6)]: '7 days',
    [addDays(today, -29)]: '30 days',
  };
  const dateProps = { mode: 'date', timeZone, emptyLabel: 'Any day' };

  // Moving one end of the range past the other takes that end along.
  const handleFromChange = date =>
    updateDraft({ fromDate: date, toDate: date && toDate && date > toDate ? date : toDate });
  const handleToChange = date =>
    updateDraft({ toDate: date, fromDate: date && fromDate && date < fromDate ? date : fromDate });

  return (
    <>
      <SelectField
        label="Site"
        sections={prependAnyOption('All sites', buildSiteSections(sites))}
        value={siteId}
        onChange={id => updateDraft({ siteId: id, lockId: null })}
      />
      <SelectField
        label="Lock"
        sections={prependAnyOption('All locks', buildLockSections(chosenSites))}
        value={lockId}
        onChange={id => updateDraft({ lockId: id })}
      />
      {members && (
        <SelectField
          label="Person"
          sections={prependAnyOption('Everyone', buildMemberSections(members))}
          value={userId}
          onChange={id => updateDraft({ userId: id })}
        />
      )}
      <Panel>
        <ChoiceField
          labelsByValue={labelsByFromDate}
          value={toDate === null ? fromDate : null}
          onChange={date => updateDraft({ fromDate: date, toDate: null })}
        />
        <WrappingRow>
          <DateTimeField label="From" value={fromDate} onChange={handleFromChange} {...dateProps} />
          <DateTimeField label="To" value={toDate} onChange={handleToChange} {...dateProps} />
        </WrappingRow>
      </Panel>
      <WrappingRow>
        <Button label="Clear" variant="neutral" onPress={() => onApply(NO_FILTERS)} />
        <Button label="Apply" onPress={() => onApply(draft)} />
      </WrappingRow>
    </>
  );
};

export default EventFilterFields;
