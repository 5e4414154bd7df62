import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import Page from '../../../Components/Page';
import { GUTTER } from '../../../Theme';

// Under this many points, a footer would leave too little of the neck in view.
const SHORT_SCREEN = 480;

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
  controls: { gap: 8, padding: GUTTER, paddingRight: 0, paddingTop: 8 },
  neck: { padding: 8 },
});

/** Puts the neck under its controls, or beside them on a phone held sideways. */
export default function Frame({ controls, readout, children }) {
  const { width, height } = useWindowDimensions();
  if (height >= SHORT_SCREEN || height > width) {
    return (
      <Page footer={readout}>
        {controls}
        {children}
      </Page>
    );
  }
  return (
    <Page scrolls={false}>
      <View style={styles.halves}>
        <ScrollView style={styles.half} contentContainerStyle={styles.controls}>
          {readout}
          {controls}
        </ScrollView>
        <ScrollView style={styles.half} contentContainerStyle={styles.neck}>
          {children}
        </ScrollView>
      </View>
    </Page>
  );
}
