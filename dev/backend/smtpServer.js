import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../loopbackServer.js';

// Mail to an address with this prefix is refused, which exercises the "mail failed" path.
const REFUSED_ADDRESS_PREFIX = 'bounce';

const checkRecipient = async ({ address }) => {
  if (address.startsWith(REFUSED_ADDRESS_PREFIX)) {
    throw new Error(`Mailbox ${address} is unavailable`);
  }
};

const parseMessage = async (stream, session) => {
  const { messageId, from, subject, text } = await simpleParser(stream);
  return {
    id: messageId,
    sender: from.text,
    recipients: session.envelope.rcptTo.map(({ address }) => address),
    subject,
    text,
  };
};

/** Calls `onMessage` with each received message. Port 0 selects a free port. */
const startSmtpServer = async ({ port, onMessage }) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: callbackify(checkRecipient),
    onData: callbackify(async (stream, session) => {
      onMessage(await parseMessage(stream, session));
    }),
  });
  smtpServer.on('error', error => console.error(`SMTP connection failed: ${error.message}`));
  return {
    port: await listenOnLoopback(smtpServer.server, port),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};

export { startSmtpServer };
