import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../Icon';
import Label from '../Label';
import { ADVICE_HEIGHT, CENTS_HEIGHT, NOTE_HEIGHT } from './face';

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  figures: { fontVariant: ['tabular-nums'] },
});

// Most read-outs change one figure, so the other words aren't drawn again.
const Words = memo(function SizedLabel({ size, ...rest }) {
  return (
    <Label
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.figures, { fontSize: size }]}
      {...rest}
    />
  );
});

/**
 * The words under the arc. They grow with the dial, not the system's text.
 * @param {Object} props.words From `describeReadout`.
 */
export default function Readout({ words, zone, scale, noteScale }) {
  const { note, cents, hz, listening, advice, hint } = words;

  function lineOf(height) {
    return [styles.line, { gap: 16 * scale, height }];
  }

  return (
    <>
      <View style={lineOf(NOTE_HEIGHT * noteScale)}>
        {note ? (
          <Words variant="display" size={56 * noteScale}>
            {note}
          </Words>
        ) : (
          <Icon name="mic-outline" color="muted" size={46 * noteScale} />
        )}
      </View>
      <View style={lineOf(CENTS_HEIGHT * scale)}>
        <Words bold color={zone ?? 'text'} size={18 * scale}>
          {cents ?? listening}
        </Words>
        {hz && (
          <Words color="secondaryText" size={18 * scale}>
            {hz}
          </Words>
        )}
      </View>
      <View style={lineOf(ADVICE_HEIGHT * scale)}>
        <Words bold={!hint} color={hint && 'secondaryText'} size={15 * scale}>
          {advice ?? hint}
        </Words>
      </View>
    </>
  );
}
