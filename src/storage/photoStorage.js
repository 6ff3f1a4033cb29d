import difference from 'lodash-es/difference.js';

const DIRECTORY = 'photos';

const getFileName = eventId => `${DIRECTORY}/${eventId}.jpg`;

const savePhoto = (files, eventId, temporaryPath) =>
  files.importFile(temporaryPath, getFileName(eventId));

const loadPhotoBase64 = (files, eventId) => files.readBase64(getFileName(eventId));

const getPhotoUri = (files, eventId) => files.getUri(getFileName(eventId));

const removePhoto = (files, eventId) => files.deleteFile(getFileName(eventId));

const removePhotosExcept = async (files, eventIds) => {
  const fileNames = difference(await files.listFileNames(DIRECTORY), eventIds.map(getFileName));
  await Promise.all(fileNames.map(fileName => files.deleteFile(fileName)));
};

export { getPhotoUri, loadPhotoBase64, removePhoto, removePhotosExcept, savePhoto };
