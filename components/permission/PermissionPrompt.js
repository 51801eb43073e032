import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../ui/Button';
import Mascot from '../ui/Mascot';
import Text from '../ui/Text';
import { useServices } from '../../context/ServicesProvider';
import { useTheme } from '../../context/ThemeProvider';
import useAnnouncement from '../../hooks/useAnnouncement';
import { usePermissionStatus, useRequestPermission } from '../../hooks/usePermission';
import { useSetting } from '../../store/settingsStore';
import { RADIUS } from '../../util/theme/tokens';

/** The circle shrinks with the window, so that the button fits on a small phone. */
const CIRCLE_HEIGHT_RATIO = 0.25;
const MAX_CIRCLE_SIZE = 210;
const MASCOT_CIRCLE_RATIO = 0.72;

const REQUEST_TEXT = {
  title: 'Your week,\nat a glance',
  message: 'Daylark shows the calendars already on this phone, and saves new events to them.',
};

const DENIED_TEXT = {
  title: 'Calendar access\nis off',
  message: 'To see your week, open Settings and give Daylark full access to your calendars.',
};

export default function PermissionPrompt() {
  const { colors } = useTheme();
  const { system } = useServices();
  const isDenied = usePermissionStatus() === 'denied';
  const hasAsked = useSetting('permissionAsked');
  const request = useRequestPermission();
  const { title, message } = isDenied ? DENIED_TEXT : REQUEST_TEXT;
  useAnnouncement(isDenied && message);
  const { height } = useWindowDimensions();
  const circleSize = Math.min(height * CIRCLE_HEIGHT_RATIO, MAX_CIRCLE_SIZE);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <View
          style={[
            styles.mascotCircle,
            { width: circleSize, height: circleSize, backgroundColor: colors.primaryContainer },
          ]}
        >
          <Mascot size={circleSize * MASCOT_CIRCLE_RATIO} hasClosedEyes={isDenied} />
        </View>
        <Text variant="hero" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="onBackgroundMuted" style={styles.message}>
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
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 14,
  },
  centered: { textAlign: 'center' },
  message: { maxWidth: 350, fontSize: 17, lineHeight: 24, textAlign: 'center' },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
