import moment from 'moment-timezone';
import { useEffect, useState } from 'react';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/limits.js';
import { DEMO_TIME_ZONE } from '../../seed/demoSites.js';
import { usePanelMutation } from './panelQueries.js';
import Section from './Section.js';
import { useDevice } from './useDevice.js';

const STEPS = { '+15 min': 15 * MINUTE_MS, '+1 hour': 60 * MINUTE_MS, '+1 day': DAY_MS };
const REFRESH_INTERVAL_MS = 250;

const ClockSection = () => {
  const { clock } = useDevice().device;
  const { mutate } = usePanelMutation('clock');
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const setSiteTime = formData => {
    const siteTime = moment.tz(formData.get('siteTime'), DEMO_TIME_ZONE);
    mutate({ offsetMs: siteTime.valueOf() - Date.now() });
  };

  return (
    <Section title="Clock" hint="Moves every phone, the server and the locks.">
      <strong>{moment.tz(now, DEMO_TIME_ZONE).format('ddd, MMM D, YYYY, h:mm:ss A z')}</strong>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, stepMs]) => (
          <button key={label} onClick={() => mutate({ offsetMs: clock.getOffset() + stepMs })}>
            {label}
          </button>
        ))}
        <button onClick={() => mutate({ offsetMs: 0 })}>Now</button>
      </div>
      <form className="buttons" action={setSiteTime}>
        <input name="siteTime" type="datetime-local" aria-label="Chicago time" required />
        <button>Set</button>
      </form>
    </Section>
  );
};

export default ClockSection;
