import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { BACKEND_PORTS } from '../addresses.js';
import { listenOnLoopback } from '../loopbackServer.js';
import { appendToMailbox } from './mailbox.js';

// Mail to an address with this prefix is refused, which exercises the "mail failed" path.
const REFUSED_ADDRESS_PREFIX = 'bounce';

const checkRecipient = async ({ address }) => {
  if (address.startsWith(REFUSED_ADDRESS_PREFIX)) {
    throw new Error(`Mailbox ${address} is unavailable`);
  }
};

const receiveMessage = async (stream, session) => {
  const { messageId, from, subject, text } = await simpleParser(stream);
  appendToMailbox({
    id: messageId,
    sender: from.text,
    recipients: session.envelope.rcptTo.map(({ address }) => address),
    subject,
    text,
  });
};

/** Returns a function that stops the server. */
const startSmtpServer = async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: callbackify(checkRecipient),
    onData: callbackify(receiveMessage),
  });
  smtpServer.on('error', error => console.error(`SMTP connection failed: ${error.message}`));
  await listenOnLoopback(smtpServer.server, BACKEND_PORTS.smtp);
  return () => new Promise(resolve => smtpServer.close(resolve));
};

export { startSmtpServer };
