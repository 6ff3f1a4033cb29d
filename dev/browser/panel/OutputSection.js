import Section from './Section.js';
import { useDevice } from './useDevice.js';

const downloadFile = ({ fileName, mimeType, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

const OutputSection = () => {
  const { sharedItems, clipboardText, openedSettingsPage, reportedErrors } = useDevice().state;

  return (
    <Section title="Sent from the app" hint="Shared files, copied text and crash reports.">
      <div className="list">
        {clipboardText && <p>Copied: {clipboardText}</p>}
        {openedSettingsPage && <p>Opened the system settings: {openedSettingsPage}</p>}
        {sharedItems.map((item, index) => (
          <p key={index} className="row">
            Shared: {item.fileName ?? item.text}
            {item.fileName && <button onClick={() => downloadFile(item)}>Download</button>}
          </p>
        ))}
        {reportedErrors.map(({ source, message }, index) => (
          <p key={index} className="error">
            {source}: {message}
          </p>
        ))}
      </div>
    </Section>
  );
};

export default OutputSection;
