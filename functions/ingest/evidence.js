import compact from 'lodash-es/compact.js';
import defaults from 'lodash-es/defaults.js';
import groupBy from 'lodash-es/groupBy.js';
import isEmpty from 'lodash-es/isEmpty.js';
import isEqual from 'lodash-es/isEqual.js';

import { deriveId, readDocument, readDocumentMap } from '../store/documents.js';
import { getPositionFields } from '../store/events.js';

/*
 * An evidence document joins a phone's attempt (position and photo) to its events: the one from
 * the lock's record and the one for a failure or denial. The parts arrive in any order, and each
 * field keeps its first value.
 */

/** The id includes the user, so nobody can add evidence to another person's unlock. */
const getEvidenceId = (userId, clientEventId) => deriveId(userId, clientEventId.toLowerCase());

const getLinkedEventIds = evidence => compact([evidence.recordEventId, evidence.attemptEventId]);

const getEventFields = evidence => ({
  ...evidence.positionFields,
  ...(evidence.hasPhoto && { isPhotoExpected: true }),
  ...(evidence.photoDirectory && { photoEvidenceId: evidence.id }),
});

const getAttemptPart = (userId, attempt, site) => ({
  id: getEvidenceId(userId, attempt.id),
  userId,
  hasPhoto: attempt.hasPhoto,
  positionFields: getPositionFields(attempt.position, site),
});

const getEventPart = ({ id, userId, clientEventId, sequenceNumber }) => ({
  id: getEvidenceId(userId, clientEventId),
  userId,
  ...(sequenceNumber === null ? { attemptEventId: id } : { recordEventId: id }),
});

/** The evidence documents that the caller's `attempts` and `newEvents` add to, as they will be. */
const readChangedEvidence = async (context, { attempts, newEvents, getSiteAt }) => {
  const { caller, organization } = context;
  const parts = [
    ...attempts.map(attempt => getAttemptPart(caller.uid, attempt, getSiteAt(attempt.at))),
    ...newEvents.filter(({ clientEventId }) => clientEventId).map(getEventPart),
  ];
  const partsById = groupBy(parts, 'id');
  const stored = await readDocumentMap(context, organization.evidence, Object.keys(partsById));
  return Object.entries(partsById)
    .map(([id, evidenceParts]) => defaults({}, stored.get(id), ...evidenceParts))
    .filter(evidence => !isEqual(evidence, stored.get(evidence.id)));
};

/** Stores `changedEvidence`, fills in stored events from it, and returns `newEvents` filled in. */
const applyEvidence = ({ organization, transaction }, changedEvidence, newEvents) => {
  const eventsById = new Map(newEvents.map(event => [event.id, event]));
  for (const evidence of changedEvidence) {
    const { id, ...evidenceFields } = evidence;
    transaction.set(organization.evidence.doc(id), evidenceFields);
    const eventFields = getEventFields(evidence);
    for (const eventId of getLinkedEventIds(evidence)) {
      if (eventsById.has(eventId)) {
        eventsById.set(eventId, { ...eventsById.get(eventId), ...eventFields });
      } else if (!isEmpty(eventFields)) {
        transaction.update(organization.events.doc(eventId), eventFields);
      }
    }
  }
  return [...eventsById.values()];
};

const attachPhoto = async (context, evidenceId, photoDirectory) => {
  const evidence = await readDocument(context, context.organization.evidence.doc(evidenceId));
  if (!evidence.photoDirectory) {
    applyEvidence(context, [{ ...evidence, photoDirectory }], []);
  }
};

export { applyEvidence, attachPhoto, getEvidenceId, readChangedEvidence };
