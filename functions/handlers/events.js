import { eventPageSchema, eventRequestSchema } from '../domain/schemas/eventSchemas.js';
import { formatEventCsv } from '../messages/eventCsv.js';
import { Refusal } from '../refusal.js';
import { presentEvent } from '../responses.js';
import { countDocuments, readPage, requireDocument } from '../store/documents.js';
import { queryEvents } from '../store/events.js';

const EVENTS_PER_PAGE = 30;
const EVENTS_PER_CSV_CHUNK = 1000;

/** A cursor is the id of the last event of the previous page. */
const startAfterCursor = async ({ organization }, query, cursor) => {
  const lastEvent = await organization.events.doc(cursor).get();
  if (!lastEvent.exists) {
    throw new Refusal('eventNotFound');
  }
  return query.startAfter(lastEvent);
};

const readEventPage = async (context, query, cursor, pageSize) => {
  const pageQuery = cursor ? await startAfterCursor(context, query, cursor) : query;
  const { entities: events, hasMore } = await readPage(context, pageQuery, pageSize);
  return { events, nextCursor: hasMore ? events.at(-1).id : null };
};

const listEvents = async (context, { filters, cursor }) => {
  const { caller, membership } = context;
  const userId = membership.role === 'manager' ? filters.userId : caller.uid;
  const query = queryEvents(context, { ...filters, userId });
  const { events, nextCursor } = await readEventPage(context, query, cursor, EVENTS_PER_PAGE);
  return { events: events.map(event => presentEvent(context, event)), nextCursor };
};

const getEvent = async (context, { eventId }) => {
  const { caller, membership, organization } = context;
  const event = await requireDocument(context, organization.events.doc(eventId), 'eventNotFound');
  if (membership.role !== 'manager' && !event.participantIds.includes(caller.uid)) {
    throw new Refusal('eventNotFound');
  }
  return { event: presentEvent(context, event) };
};

const exportEvents = async (context, { filters, cursor }) => {
  const isFirstChunk = cursor === null;
  const query = queryEvents(context, filters);
  const [{ events, nextCursor }, totalRowCount] = await Promise.all([
    readEventPage(context, query, cursor, EVENTS_PER_CSV_CHUNK),
    isFirstChunk ? countDocuments(context, query) : null,
  ]);
  const csv = formatEventCsv(events, { isFirstChunk });
  return { csv, rowCount: events.length, totalRowCount, nextCursor };
};

const eventCallables = {
  listEvents: { handler: listEvents, schema: eventPageSchema, access: 'member' },
  getEvent: { handler: getEvent, schema: eventRequestSchema, access: 'member' },
  exportEvents: {
    handler: exportEvents,
    schema: eventPageSchema,
    access: 'manager',
    options: { concurrency: 10 },
  },
};

export { eventCallables };
