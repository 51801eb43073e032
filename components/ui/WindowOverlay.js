import { FullWindowOverlay } from 'react-native-screens';

/** Shows `children` above iOS's modal screens. By default the overlay would trap VoiceOver. */
export default function WindowOverlay({ children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
