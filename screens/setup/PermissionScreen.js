import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../../components/ui/Button';
import Mascot from '../../components/ui/Mascot';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useServices } from '../../context/ServicesProvider';
import { useTheme } from '../../context/ThemeProvider';
import { usePermissionStatus, useRequestPermission } from '../../hooks/usePermission';
import { useSetting } from '../../store/settingsStore';

const REQUEST_TEXT = {
  title: 'Your week,\nat a glance',
  message: 'Daylark shows the calendars already on this phone, and saves new events to them.',
};

const DENIED_TEXT = {
  title: 'Calendar access\nis off',
  message:
    'Daylark can’t show your week without it. In Settings, give Daylark full access to your calendars.',
};

export default function PermissionScreen() {
  const { colors } = useTheme();
  const { system } = useServices();
  const isDenied = usePermissionStatus() === 'denied';
  const hasAsked = useSetting('permissionAsked');
  const request = useRequestPermission();
  const { title, message } = isDenied ? DENIED_TEXT : REQUEST_TEXT;

  return (
    <Screen edges={['top', 'bottom']}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={[styles.mascotCircle, { backgroundColor: colors.primaryContainer }]}>
            <Mascot size={150} areEyesClosed={isDenied} />
          </View>
          <Text variant="hero" role="heading" style={styles.centered}>
            {title}
          </Text>
          <Text color="onBackgroundMuted" aria-live="polite" style={styles.message}>
            {message}
          </Text>
        </View>
        <View style={styles.privacyNote}>
          <Lock size={15} color={colors.onBackgroundMuted} />
          <Text variant="label" color="onBackgroundMuted" style={styles.privacyText}>
            No account. Daylark collects nothing.
          </Text>
        </View>
        {!isDenied && (
          <Button
            label="Allow calendar access"
            isBusy={request.isPending}
            onPress={() => request.mutate()}
          />
        )}
        {(isDenied || hasAsked) && (
          <Button
            label="Open Settings"
            variant={isDenied ? 'primary' : 'text'}
            onPress={() => system.openSettings()}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: 20 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingBottom: 36,
  },
  mascotCircle: {
    width: 210,
    height: 210,
    borderRadius: 105,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 14,
  },
  centered: { textAlign: 'center' },
  message: { maxWidth: 350, fontSize: 17, lineHeight: 24, textAlign: 'center' },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
