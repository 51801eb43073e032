import { StyleSheet } from 'react-native';

import Text from './Text';

export default function SectionHeading({ style, ...props }) {
  return (
    <Text
      variant="overline"
      color="onBackgroundMuted"
      role="heading"
      {...props}
      style={[styles.heading, style]}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 14, paddingBottom: 6 },
});
