/** The Auth emulator accepts the claims of a Google ID token as plain JSON. */
const createTestIdToken = ({ email, displayName, isEmailVerified = true }) =>
  JSON.stringify({
    sub: email.toLowerCase(),
    email,
    email_verified: isEmailVerified,
    name: displayName,
  });

/** `chooseAccount` resolves to `{ email, displayName }`, or to null if the user cancels. */
const createTestSignInProvider = chooseAccount => ({
  requestIdToken: async () => {
    const account = await chooseAccount();
    return account && createTestIdToken(account);
  },
  // No provider session exists: every sign-in calls `chooseAccount` again.
  signOut: async () => {},
});

export { createTestIdToken, createTestSignInProvider };
