import moment from 'moment-timezone';
import { DEMO_TIME_ZONE } from '../../seed/demoSites.js';
import Section from './Section.js';
import { useDevice } from './useDevice.js';

const NotificationsSection = () => {
  const { device, state } = useDevice();
  const { pressNotice, cancelNotice } = device.localNotifications;

  return (
    <Section title="Notification tray" hint={state.notices.length === 0 && 'No notifications.'}>
      <div className="list">
        {state.notices.toReversed().map(({ id, title, body, category }) => (
          <article key={id}>
            <strong>{title}</strong>
            <p>{body}</p>
            <div className="buttons">
              {category === 'transfer' && (
                <>
                  <button onClick={() => pressNotice(id, 'accept')}>Accept</button>
                  <button onClick={() => pressNotice(id, 'decline')}>Decline</button>
                </>
              )}
              <button onClick={() => pressNotice(id)}>Open</button>
              <button onClick={() => cancelNotice(id)}>Clear</button>
            </div>
          </article>
        ))}
        {state.scheduledNotices.map(({ notice, timestamp }) => (
          <small key={notice.id}>
            Scheduled for {moment.tz(timestamp, DEMO_TIME_ZONE).format('ddd h:mm A z')}:{' '}
            {notice.title}
          </small>
        ))}
      </div>
    </Section>
  );
};

export default NotificationsSection;
