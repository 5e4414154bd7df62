import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import Label from '../Label';

// As shares of the ring's size.
const THICKNESS = 0.09;
const TEXT_SIZE = 0.235;

const styles = StyleSheet.create({
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** A percentage inside a ring that is filled that far. */
export default function AccuracyRing({ percent, size }) {
  const { colors } = useTheme();
  const { format } = useTexts();
  const centre = size / 2;
  const strokeWidth = size * THICKNESS;
  const radius = centre - strokeWidth / 2;
  const around = 2 * Math.PI * radius;
  const ring = { cx: centre, cy: centre, r: radius, fill: 'none', strokeWidth };
  return (
    <View>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...ring} stroke={colors.fill} />
        {percent > 0 && (
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeDasharray={`${(around * percent) / 100} ${around}`}
            strokeLinecap="round"
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View style={styles.middle}>
        <Label
          bold
          allowFontScaling={false}
          style={{ fontSize: size * TEXT_SIZE }}
        >
          {format.percent(percent)}
        </Label>
      </View>
    </View>
  );
}
