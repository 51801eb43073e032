import { useEffect } from 'react';

import { useSettingsStore } from '../store/settingsStore';
import showToast from './ui/showToast';

/** Shows a toast when settings writes start to fail. */
export default function useSettingsWriteWarning() {
  const hasWriteFailed = useSettingsStore((state) => state.hasWriteFailed);
  useEffect(() => {
    if (hasWriteFailed) {
      showToast('Couldn’t save your settings. They’ll last until you close Daylark.', {
        isError: true,
      });
    }
  }, [hasWriteFailed]);
}
