import { AppError } from '../../src/errors.js';
import { AUTH_ORIGIN, getFunctionUrl } from '../addresses.js';
import { createTestIdToken } from '../fakes/testLogin.js';

const SIGN_IN_URL = `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=demo`;

const postJson = async (url, body, headers) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
  }
  return response.json();
};

/** Calls a callable, anonymously if `idToken` is absent. A refusal is thrown as an AppError. */
const callFunction = async (name, input, idToken) => {
  const headers = idToken && { Authorization: `Bearer ${idToken}` };
  const { result, error } = await postJson(getFunctionUrl(name), { data: input }, headers);
  if (error) {
    const cause = new Error(`Function "${name}" returned ${JSON.stringify(error)}`);
    const { details } = error;
    throw details?.reason ? new AppError(details.reason, { cause, details }) : cause;
  }
  return result;
};

/** Signs in as `{ email, displayName }` over plain HTTP, so there is nothing to close afterward. */
const signInClient = async account => {
  const { localId, idToken, error } = await postJson(SIGN_IN_URL, {
    postBody: `providerId=google.com&id_token=${encodeURIComponent(createTestIdToken(account))}`,
    requestUri: AUTH_ORIGIN,
    returnSecureToken: true,
  });
  if (error) {
    throw new Error(`Sign-in as "${account.email}" failed: ${error.message}`);
  }
  return {
    account,
    userId: localId,
    idToken,
    callFunction: (name, input = {}) => callFunction(name, input, idToken),
  };
};

export { callFunction, signInClient };
