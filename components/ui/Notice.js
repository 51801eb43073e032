import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import useAnnouncement from '../../hooks/useAnnouncement';
import Banner from './Banner';

/**
 * A problem that lasts, shown above content that is still usable.
 *
 * @param {boolean} [props.isFlush] Drops the side margins, for a parent that has its own padding.
 */
export default function Notice({ isFlush, ...props }) {
  useAnnouncement(props.message);
  return (
    <Banner
      {...props}
      icon={CircleAlert}
      textVariant="label"
      color="onBackground"
      backgroundColor="surfaceVariant"
      style={[styles.notice, !isFlush && styles.inset]}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 8 },
  inset: { marginHorizontal: 12 },
});
