const getFileName = eventId => `photos/${eventId}.jpg`;

const savePhoto = (files, eventId, temporaryPath) =>
  files.importFile(temporaryPath, getFileName(eventId));

const loadPhotoBase64 = (files, eventId) => files.readBase64(getFileName(eventId));

const getPhotoUri = (files, eventId) => files.getUri(getFileName(eventId));

const removePhoto = (files, eventId) => files.deleteFile(getFileName(eventId));

export { getPhotoUri, loadPhotoBase64, removePhoto, savePhoto };
