import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import useStartup from '../hooks/useStartup';

/** Keeps the splash screen up until `children` can render in the stored theme. */
export default function StartupGuard({ children }) {
  const { system } = useServices();
  const isReady = useStartup();

  useEffect(() => {
    if (isReady) {
      system.hideSplashScreen();
    }
  }, [isReady, system]);

  return isReady ? children : null;
}
