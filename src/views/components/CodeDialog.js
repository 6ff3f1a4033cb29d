import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../hooks/useServices.js';
import { useTask } from '../hooks/useTask.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Dialog from './Dialog.js';
import ErrorNotice from './ErrorNotice.js';
import WrappingRow from './WrappingRow.js';

// Only Done closes the dialog: a stray press of Android's back button would lose the code.
const ignoreDismiss = () => {};

/** The only place where a code's `digits` ever appear. */
const CodeDialog = ({ digits, shareMessage, onDone }) => {
  const { clipboard, share } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const sharing = useTask(() => share.shareText(shareMessage));

  const handleCopy = () => {
    clipboard.copyText(digits);
    setIsCopied(true);
  };

  return (
    <Dialog title="Your new code" onDismiss={ignoreDismiss}>
      <AppText
        aria-label={[...digits].join(' ')}
        variant="display"
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.digits}>
        {digits}
      </AppText>
      <AppText variant="caption">
        Pass it on now: it won't be shown again. It works once a team member's phone has connected
        to the lock.
      </AppText>
      <ErrorNotice error={sharing.error} />
      <WrappingRow>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? 'check' : 'content-copy'}
          variant="outline"
          onPress={handleCopy}
        />
        <Button label="Share" icon="share-variant" variant="outline" onPress={sharing.run} />
      </WrappingRow>
      <Button label="Done" onPress={onDone} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  digits: { letterSpacing: 6, fontVariant: ['tabular-nums'] },
});

export default CodeDialog;
