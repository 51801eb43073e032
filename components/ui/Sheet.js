import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MAX_CONTENT_WIDTH, RADIUS } from '../../util/theme/tokens';
import { blockToasts } from './showToast';

const DETENTS = ['auto'];
const MAX_HEIGHT_RATIO = 0.85;

/** A bottom sheet that opens when it mounts and calls `onDismissed(result)` once it has closed. */
export default function Sheet({ Content, contentProps, onDismissed }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const sheetRef = useRef(null);
  const outcome = useRef(null);
  // A toast would cover the sheet's buttons.
  useEffect(() => blockToasts(), []);

  function closeSheet(result) {
    if (outcome.current === null) {
      outcome.current = { result };
      sheetRef.current.dismiss();
    }
  }

  return (
    <TrueSheet
      ref={sheetRef}
      detents={DETENTS}
      initialDetentIndex={0}
      backgroundColor={colors.surface}
      cornerRadius={RADIUS.block}
      elevation={0}
      maxContentWidth={MAX_CONTENT_WIDTH}
      grabberOptions={{
        color: colors.border,
        width: 40,
        height: 4,
        topMargin: 10,
        adaptive: false,
      }}
      onDidDismiss={() => onDismissed(outcome.current?.result)}
    >
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        contentContainerStyle={styles.content}
      >
        <Content {...contentProps} onClose={closeSheet} />
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 28, paddingBottom: 16 },
});
