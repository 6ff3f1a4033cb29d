import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Panel from './Panel.js';

/** Open while it is mounted. Android's back button calls `onDismiss`. */
const Dialog = ({ title, onDismiss, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}>
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}>
        <Panel style={styles.panel}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </Panel>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center' },
  panel: { gap: spacing.medium, margin: spacing.medium },
});

export default Dialog;
