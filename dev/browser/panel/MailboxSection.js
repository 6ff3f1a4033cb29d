import { usePanelQuery } from './panelQueries.js';
import Section from './Section.js';

const MailboxSection = () => {
  const { data: messages = [] } = usePanelQuery('mailbox');

  return (
    <Section
      title="Mailbox"
      hint="All mail that the server sent. Addresses that start with “bounce” are refused.">
      <div className="list">
        {messages.toReversed().map(({ id, recipients, subject, text }) => (
          <details key={id}>
            <summary>
              <strong>{recipients.join(', ')}</strong> {subject}
            </summary>
            <pre>{text}</pre>
          </details>
        ))}
      </div>
    </Section>
  );
};

export default MailboxSection;
