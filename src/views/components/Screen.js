import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../assets/colors.js';
import CardStack from './CardStack.js';
import Header from './Header.js';

// Android resizes the root view for the keyboard by itself.
const KEYBOARD_BEHAVIOR = Platform.OS === 'ios' ? 'padding' : undefined;

/** The frame of every screen. `footer` stays at the bottom, under the thumb. */
const Screen = ({ title, subtitle, action, footer, children }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isTab = useNavigationState(state => state.type === 'tab');
  const isFirstRoute = useNavigationState(state => state.routes[0].key === route.key);
  const onBack = isTab || isFirstRoute ? undefined : navigation.goBack;

  return (
    <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.screen}>
      <Header title={title} subtitle={subtitle} action={action} onBack={onBack} />
      <View style={styles.body}>{children}</View>
      {footer && (
        <View style={styles.footer}>
          <CardStack>{footer}</CardStack>
        </View>
      )}
      {!isTab && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
});

export default Screen;
