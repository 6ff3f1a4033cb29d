import { normalizeEmail } from '../domain/emailList.js';
import { nameSchema } from '../domain/schemas/fields.js';
import { readDocument } from './documents.js';

const FALLBACK_NAME = 'Team member';

const getProfileRef = ({ firestore }, userId) => firestore.collection('users').doc(userId);

/** The name in the profile of `userId` as one clean line, or null if there is none. */
const readProfileName = async (context, userId) => {
  const profile = await readDocument(context, getProfileRef(context, userId));
  return nameSchema.safeParse(profile?.displayName).data ?? null;
};

const readCallerName = async context => {
  const { uid, token } = context.caller;
  const tokenName = nameSchema.catch(FALLBACK_NAME).parse(token.name);
  return (await readProfileName(context, uid)) ?? tokenName;
};

/** The caller's normalized address, or null if the sign-in provider has not verified it. */
const getVerifiedEmail = ({ caller: { token } }) =>
  token.email && token.email_verified ? normalizeEmail(token.email) : null;

export { getProfileRef, getVerifiedEmail, readCallerName, readProfileName };
