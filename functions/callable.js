import * as logger from 'firebase-functions/logger';
import { onCall } from 'firebase-functions/v2/https';

import { Refusal } from './refusal.js';
import { createContext, runTransaction, scopeToOrganization } from './store/context.js';
import { readActiveMembership } from './store/memberships.js';

const parseInput = (schema, data) => {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new Refusal('invalidInput', { message: result.error.issues[0].message });
  }
  return result.data;
};

/** Refuses a caller who lacks `access`. Adds the caller's `membership` unless it is 'signedIn'. */
const authorizeCaller = async (context, access) => {
  if (access === 'signedIn') {
    return context;
  }
  const membership = await readActiveMembership(context, context.caller.uid);
  if (!membership) {
    throw new Refusal('notMember');
  }
  if (access !== 'member' && membership.role !== 'manager') {
    throw new Refusal('managerOnly');
  }
  return { ...context, membership };
};

const handleRequest = (services, { handler, schema, access, transaction }, request) => {
  if (!request.auth?.uid) {
    throw new Refusal('signInNeeded');
  }
  const input = parseInput(schema, request.data);
  const callerContext = { ...createContext(services), caller: request.auth };
  const context = input?.orgId ? scopeToOrganization(callerContext, input.orgId) : callerContext;
  const runHandler = async scope => handler(await authorizeCaller(scope, access), input);
  return transaction
    ? runTransaction(context, runHandler, { readOnly: transaction === 'readOnly' })
    : runHandler(context);
};

/**
 * Builds a callable function from its `definition`:
 * - `handler(context, input)` returns the response, if there is one.
 * - `schema` parses the input.
 * - `access` is 'signedIn', 'member' or 'manager'.
 * - `transaction`, 'readWrite' or 'readOnly', runs the access check and the handler in one.
 * - `options` overrides `defaultOptions`, such as the memory.
 */
const createCallable = (services, name, definition, defaultOptions) =>
  onCall({ ...defaultOptions, ...definition.options }, async request => {
    try {
      return (await handleRequest(services, definition, request)) ?? {};
    } catch (error) {
      // The runtime logs every other error. Inputs are never logged: they can hold a photo.
      if (error instanceof Refusal) {
        const { reason } = error.details;
        logger.info('Request refused', { functionName: name, userId: request.auth?.uid, reason });
      }
      throw error;
    }
  });

export { authorizeCaller, createCallable, parseInput };
