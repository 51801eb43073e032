import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { SheetContext } from '../../context/SheetContext';
import Sheet from './Sheet';

/** Provides `useSheets` to one screen and renders that screen's open sheet. */
export default function SheetHost({ children }) {
  const [request, setRequest] = useState(null);
  const isOpen = useRef(false);
  const requestCount = useRef(0);

  function showSheet(Content, props) {
    if (isOpen.current) {
      return Promise.resolve(undefined);
    }
    isOpen.current = true;
    requestCount.current += 1;
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setRequest({ id: requestCount.current, Content, props, resolve }),
    );
  }

  function finishRequest(result) {
    isOpen.current = false;
    setRequest(null);
    request.resolve(result);
  }

  return (
    <SheetContext value={{ showSheet, isSheetOpen: () => isOpen.current }}>
      {children}
      {request && (
        <Sheet
          key={request.id}
          Content={request.Content}
          contentProps={request.props}
          onDismissed={finishRequest}
        />
      )}
    </SheetContext>
  );
}
