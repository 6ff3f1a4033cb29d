import { useEffect, useRef, useState } from 'react';
import ClockSection from './ClockSection.js';
import LocksSection from './LocksSection.js';
import MailboxSection from './MailboxSection.js';
import NotificationsSection from './NotificationsSection.js';
import OutputSection from './OutputSection.js';
import PermissionsSection from './PermissionsSection.js';
import PhoneSection from './PhoneSection.js';
import PositionSection from './PositionSection.js';
import { DeviceContext } from './useDevice.js';

const Preview = () => {
  const frameRef = useRef(null);
  const [device, setDevice] = useState(null);

  useEffect(() => {
    const handleDeviceCreated = event => setDevice(event.detail);
    window.addEventListener('devicecreated', handleDeviceCreated);
    return () => window.removeEventListener('devicecreated', handleDeviceCreated);
  }, []);

  const restartApp = () => frameRef.current.contentWindow.location.reload();

  const erasePhone = () => {
    sessionStorage.clear();
    restartApp();
  };

  return (
    <>
      <div className="phone">
        <iframe ref={frameRef} title="Phone" src="/phone" />
      </div>
      <main>
        <header className="row">
          <h1>Yardkey preview</h1>
          <div className="buttons">
            <button onClick={restartApp}>Restart app</button>
            <button onClick={erasePhone}>Erase phone</button>
            <button onClick={() => window.open('/', '_blank', 'noopener')}>
              Open another phone
            </button>
          </div>
        </header>
        {device ? (
          <DeviceContext value={device}>
            <div className="columns">
              <PhoneSection />
              <PermissionsSection />
              <NotificationsSection />
              <PositionSection />
              <ClockSection />
              <OutputSection />
            </div>
            <LocksSection />
            <MailboxSection />
          </DeviceContext>
        ) : (
          <p>Building the app…</p>
        )}
      </main>
    </>
  );
};

export default Preview;
