import { createThumbnail } from '../adapters/thumbnail.js';
import { authorizeCaller, parseInput } from '../callable.js';
import { MAX_PHOTO_BYTES } from '../domain/limits.js';
import { photoQuerySchema, uploadPhotoSchema } from '../domain/schemas/uploadSchemas.js';
import { attachPhoto, getEvidenceId } from '../ingest/evidence.js';
import { Refusal } from '../refusal.js';
import { runTransaction, scopeToOrganization } from '../store/context.js';
import { deriveId, readDocument } from '../store/documents.js';

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'private, max-age=86400, immutable',
  'X-Content-Type-Options': 'nosniff',
};

const getPhotoPath = (photoDirectory, size) => `${photoDirectory}/${size}.jpg`;

const uploadPhoto = async (context, { eventId, jpegBase64 }) => {
  const { caller, organization, photoStore } = context;
  const evidenceId = getEvidenceId(caller.uid, eventId);
  const evidence = await readDocument(context, organization.evidence.doc(evidenceId));
  if (!evidence?.hasPhoto) {
    throw new Refusal('attemptNotFound');
  }
  if (evidence.photoDirectory) {
    return;
  }
  const photo = Buffer.from(jpegBase64, 'base64');
  const thumbnail = photo.length <= MAX_PHOTO_BYTES ? await createThumbnail(photo) : null;
  if (!thumbnail) {
    throw new Refusal('invalidPhoto');
  }
  // The path depends on the content, so the loser of a race cannot overwrite the stored photo.
  const photoDirectory = `photos/${organization.id}/${deriveId(evidenceId, jpegBase64)}`;
  await Promise.all([
    photoStore.savePhoto(getPhotoPath(photoDirectory, 'full'), photo),
    photoStore.savePhoto(getPhotoPath(photoDirectory, 'thumbnail'), thumbnail),
  ]);
  await runTransaction(context, scope => attachPhoto(scope, evidenceId, photoDirectory));
};

const verifyBearerToken = async ({ auth }, request) => {
  const [, idToken = ''] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    throw error.code?.startsWith('auth/') ? new Refusal('signInNeeded') : error;
  }
};

const readRequestedPhoto = async (baseContext, request) => {
  const caller = await verifyBearerToken(baseContext, request);
  const { orgId, evidenceId, size } = parseInput(photoQuerySchema, request.query);
  const scope = scopeToOrganization({ ...baseContext, caller }, orgId);
  const context = await authorizeCaller(scope, 'member');
  const evidence = await readDocument(context, context.organization.evidence.doc(evidenceId));
  const isVisible = context.membership.role === 'manager' || evidence?.userId === caller.uid;
  if (!isVisible || !evidence?.photoDirectory) {
    throw new Refusal('photoNotFound');
  }
  return context.photoStore.readPhoto(getPhotoPath(evidence.photoDirectory, size));
};

/** Serves a photo to the organization's managers and to the member who took it. */
const servePhoto = async (context, request, response) => {
  try {
    const photo = await readRequestedPhoto(context, request);
    response.set(PHOTO_HEADERS).vary('Authorization').end(photo);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
  }
};

const photoCallables = {
  uploadPhoto: {
    handler: uploadPhoto,
    schema: uploadPhotoSchema,
    access: 'signedIn',
    options: { memory: '1GiB', concurrency: 8, maxInstances: 30 },
  },
};

export { photoCallables, servePhoto };
