import Share from 'react-native-share';
import { writeExportFile } from './files.js';

const openShareSheet = async content => {
  await Share.open({ ...content, failOnCancel: false });
};

const shareText = text => openShareSheet({ message: text });

const shareFile = async ({ fileName, mimeType, text }) => {
  const url = await writeExportFile(fileName, text);
  await openShareSheet({ url, type: mimeType });
};

const share = { shareText, shareFile };

export { share };
