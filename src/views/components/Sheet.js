import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';

const renderBackdrop = backdropProps => (
  <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** A bottom sheet, opened with `ref.current.present()` and closed with `ref.current.dismiss()`. */
const Sheet = ({ ref, title, children }) => {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isOpen) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        ref.current.dismiss();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isOpen, ref]);

  return (
    <BottomSheetModal
      ref={ref}
      // An accessible sheet would hide its own controls from screen readers.
      accessible={false}
      topInset={insets.top}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      onChange={index => setIsOpen(index >= 0)}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.medium }]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  background: { backgroundColor: colors.background },
  content: { gap: spacing.small, paddingHorizontal: spacing.medium },
});

export default Sheet;
