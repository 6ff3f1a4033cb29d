// A gray 64 x 48 JPEG.
const BLANK_JPEG_BASE64 =
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxl' +
  'Z2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2Nj' +
  'Y2NjY2P/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA' +
  '/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAL/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCgIWAAAAAAAAAA' +
  'AAAAAAAAAAAA/9k=';

const createFakeCamera = (deviceState, jpegBase64 = BLANK_JPEG_BASE64) => {
  const previewUri = `data:image/jpeg;base64,${jpegBase64}`;

  const startCamera = async () => {
    if (!deviceState.getState().isCameraAvailable) {
      throw new Error('The camera device is unavailable');
    }
  };

  const capturePhoto = async () => {
    await startCamera();
    return previewUri;
  };

  return { previewUri, startCamera, capturePhoto };
};

export { createFakeCamera };
