import Clipboard from '@react-native-clipboard/clipboard';

const clipboard = { copyText: text => Clipboard.setString(text) };

export { clipboard };
