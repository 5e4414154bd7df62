import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import Label from '../../../Components/Label';
import Page from '../../../Components/Page';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../../Theme';
import { useKeepInView } from '../utils/useKeepInView';

// Under this many points, a footer would leave too little of the neck in view.
const SHORT_SCREEN = 480;

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
  column: {
    alignSelf: 'center',
    gap: 4,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    width: '100%',
  },
  beside: { gap: 8, paddingRight: 0 },
  legend: { paddingVertical: 6 },
});

/**
 * Puts the neck under its controls, or beside them on a phone held sideways.
 * @param {{row: number, rowCount: number}|null} props.follow The row of the
 *   neck to keep in view.
 */
export default function Frame({ controls, readout, legend, follow, children }) {
  const { width, height } = useWindowDimensions();
  const isUpright = height >= SHORT_SCREEN || height > width;
  const { scroller, onNeckLayout } = useKeepInView(follow);

  return (
    <Page scrolls={false} footer={isUpright && readout}>
      <View style={styles.halves}>
        {!isUpright && (
          <ScrollView
            style={styles.half}
            contentContainerStyle={[styles.column, styles.beside]}
          >
            {readout}
            {controls}
          </ScrollView>
        )}
        <ScrollView
          {...scroller}
          style={styles.half}
          contentContainerStyle={styles.column}
        >
          {isUpright && controls}
          <View onLayout={onNeckLayout}>{children}</View>
          <Label variant="caption" color="secondaryText" style={styles.legend}>
            {legend}
          </Label>
        </ScrollView>
      </View>
    </Page>
  );
}
