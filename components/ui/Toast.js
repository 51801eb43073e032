import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeToastHeight, setToastHeight } from '../../store/toastStore';
import { MAX_CONTENT_WIDTH } from '../../util/theme/tokens';
import Banner from './Banner';

export default function Toast({ isError, ...props }) {
  const toastId = useId();
  useEffect(() => () => removeToastHeight(toastId), [toastId]);

  return (
    <View
      onLayout={({ nativeEvent }) => setToastHeight(toastId, nativeEvent.layout.height)}
      style={styles.column}
    >
      <Banner
        {...props}
        testID="toast"
        icon={isError ? CircleAlert : Check}
        color="background"
        backgroundColor="onBackground"
        style={styles.toast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 20,
  },
  toast: { minHeight: 52 },
});
