import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { colors } from '../assets/colors.js';
import { spacing } from '../assets/dimensions.js';
import logo from '../assets/images/logo.png';
import { signIn } from '../redux/actions/sessionActions.js';
import AppText from './components/AppText.js';
import Button from './components/Button.js';
import ErrorNotice from './components/ErrorNotice.js';
import { useTask } from './hooks/useTask.js';

const SignIn = () => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const signInTask = useTask(() => dispatch(signIn()));
  const idleLabel = signInTask.error ? 'Retry' : 'Continue with Google';

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <View style={[styles.brand, { paddingTop: insets.top + spacing.large }]}>
        <Image source={logo} aria-hidden style={styles.logo} />
        <AppText role="heading" variant="display" color={colors.onPrimary}>
          Yardkey
        </AppText>
        <AppText color={colors.onPrimary} isCentered>
          Open site locks from your phone, and always know who is responsible.
        </AppText>
      </View>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.medium }]}>
        <ErrorNotice error={signInTask.error} />
        <Button
          label={signInTask.isRunning ? 'Signing in…' : idleLabel}
          icon="google"
          isMain
          isBusy={signInTask.isRunning}
          onPress={signInTask.run}
        />
        <AppText variant="caption" isCentered>
          Invited by your manager? Use the address that the invite went to.
        </AppText>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
    backgroundColor: colors.primary,
  },
  logo: { width: 128, height: 128 },
  actions: { gap: spacing.small, padding: spacing.medium },
});

export default SignIn;
