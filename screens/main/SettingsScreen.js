import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import AboutSection from '../../components/settings/AboutSection';
import CalendarsSection from '../../components/settings/CalendarsSection';
import DateTimeSection from '../../components/settings/DateTimeSection';
import FeedbackSection from '../../components/settings/FeedbackSection';
import GesturesSection from '../../components/settings/GesturesSection';
import ResetSection from '../../components/settings/ResetSection';
import ThemeSection from '../../components/settings/ThemeSection';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function SettingsScreen() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <ThemeSection />
        <FeedbackSection />
        <DateTimeSection />
        <CalendarsSection />
        <GesturesSection />
        <AboutSection />
        <ResetSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: 16, paddingTop: 2, paddingBottom: 24 },
});
