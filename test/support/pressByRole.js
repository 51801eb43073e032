import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { settleApp } from './renderApp';

/** Presses the element with `role` and the accessible `name`, and waits for the result. */
export default async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

/** VoiceOver has no trait for a tab, so on iOS a tab is a button. */
export function pressTab(name) {
  return pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);
}
