import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Button from './Button.js';
import WrappingRow from './WrappingRow.js';
import Panel from './Panel.js';
import RoundIcon from './RoundIcon.js';

// The notifier wraps this in a gesture handler, inside which React Native's own Pressable gets no
// presses on iOS.
const Banner = ({ title, description, icon, tone, actions }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.tiny }]}>
      <Panel style={styles.panel}>
        <View style={styles.line}>
          <RoundIcon icon={icon} tone={tone} size={40} />
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            {description ? <AppText variant="caption">{description}</AppText> : null}
          </View>
        </View>
        {actions && (
          <WrappingRow>
            {actions.map(action => (
              <Button key={action.label} Pressable={Pressable} {...action} />
            ))}
          </WrappingRow>
        )}
      </Panel>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { padding: spacing.small },
  panel: { padding: spacing.small },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
});

export default Banner;
