import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { useSheets } from '../../context/SheetContext';
import { resetSettings, useSettingsStore } from '../../store/settingsStore';
import ConfirmSheet from '../ui/ConfirmSheet';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';
import showToast from '../ui/showToast';

const CONFIRMATION = {
  title: 'Reset settings?',
  message: 'Everything on this page goes back to how it started. Your events aren’t touched.',
  actions: [{ label: 'Reset', variant: 'destructive', value: true }],
};

export default function ResetSection() {
  const { showSheet } = useSheets();

  async function confirmReset() {
    if (await showSheet(ConfirmSheet, CONFIRMATION)) {
      await resetSettings();
      // A failed write has its own toast, which this one would replace.
      if (!useSettingsStore.getState().hasWriteFailed) {
        showToast('Settings reset');
      }
    }
  }

  return (
    <RowGroup>
      <DetailRow icon={RotateCcw} label="Reset settings" color="error" onPress={confirmReset} />
    </RowGroup>
  );
}
