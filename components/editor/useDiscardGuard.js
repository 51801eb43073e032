import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useSheets } from '../../context/SheetContext';
import ConfirmSheet from '../ui/ConfirmSheet';
import useCloseScreen from '../../hooks/useCloseScreen';

/**
 * Asks before any navigation action removes the editor while `hasChanges`, and holds the editor
 * open while `isSaving`. The switch to the permission screen is no action, so it is never blocked.
 *
 * Returns `close()`, which is guarded, and `forceClose()`, which is not.
 */
export default function useDiscardGuard({ hasChanges, isSaving, message }) {
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const isForced = useRef(false);

  function confirmDiscard() {
    return showSheet(ConfirmSheet, {
      title: 'Leave without saving?',
      message,
      actions: [{ label: 'Discard', value: true, variant: 'destructive' }],
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasChanges || isSaving, async ({ data }) => {
    if (isForced.current || (!isSaving && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  const close = useCloseScreen();

  function forceClose() {
    isForced.current = true;
    close();
  }

  return { close, forceClose };
}
