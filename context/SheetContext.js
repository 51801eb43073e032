import { createContext, use } from 'react';

export const SheetContext = createContext(null);

/**
 * Returns the sheet controls of the current screen.
 *
 * `showSheet(Component, props)` renders `<Component {...props} onClose={onClose} />` in a bottom
 * sheet. It resolves after the sheet has closed, to the argument of `onClose`, or to undefined when
 * the user dismissed the sheet. While another sheet is open it resolves to undefined at once.
 *
 * @returns {{ showSheet: (Component: Function, props?: object) => Promise<unknown>,
 *   isSheetOpen: () => boolean }}
 */
export function useSheets() {
  return use(SheetContext);
}
