import { existsSync, readFileSync } from 'node:fs';
import { getStatePath, writeStateFile } from './stateDirectory.js';

const MAILBOX_PATH = getStatePath('mailbox.json');

/** Returns the mail received for `address`, or all mail without it, oldest first. */
const readMailbox = address => {
  const messages = existsSync(MAILBOX_PATH) ? JSON.parse(readFileSync(MAILBOX_PATH, 'utf8')) : [];
  return address ? messages.filter(({ recipients }) => recipients.includes(address)) : messages;
};

const appendToMailbox = message =>
  writeStateFile(MAILBOX_PATH, JSON.stringify([...readMailbox(), message]));

export { appendToMailbox, readMailbox };
