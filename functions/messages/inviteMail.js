/** Plain text only, so that no name can become markup. */
const composeInviteMail = ({ invitedEmail, invitedByName, role }, organizationName) => ({
  to: invitedEmail,
  subject: `Join ${organizationName} on Yardkey`,
  text: [
    `${invitedByName} invited you to join ${organizationName} on Yardkey as a ${role}.`,
    'Yardkey opens jobsite locks from your phone.',
    '',
    '1. Install the Yardkey app.',
    `2. Sign in with the Google account for ${invitedEmail}.`,
    '3. Accept the invite.',
    '',
    "If you weren't expecting this invite, you can ignore it.",
  ].join('\n'),
});

export { composeInviteMail };
