/** Keeps photos in the Cloud Storage bucket that `getBucket` returns. */
const createCloudPhotoStore = ({ getBucket }) => ({
  savePhoto: (path, bytes) =>
    getBucket().file(path).save(bytes, { contentType: 'image/jpeg', resumable: false }),

  readPhoto: async path => {
    const [bytes] = await getBucket().file(path).download();
    return bytes;
  },
});

export { createCloudPhotoStore };
