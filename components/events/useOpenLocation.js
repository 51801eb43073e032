import { useServices } from '../../context/ServicesProvider';
import showToast from '../ui/showToast';

/** Returns `openLocation(location)`, which opens an https link, or any other text in the maps app. */
export default function useOpenLocation() {
  const { system } = useServices();
  return function openLocation(location) {
    return system
      .openLocation(location)
      .catch(() => showToast('No app on this phone can open that place.', { isError: true }));
  };
}
