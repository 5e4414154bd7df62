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

function Words({ size, ...rest }) {
  return (
    <Label
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.figures, { fontSize: size }]}
      {...rest}
    />
  );
}

// Most read-outs change only the figures, so the other lines aren't drawn again.
const NoteLine = memo(function NoteLine({ note, scale }) {
  return (
    <View style={[styles.line, { height: NOTE_HEIGHT * scale }]}>
      {note ? (
        <Words variant="display" size={56 * scale}>
          {note}
        </Words>
      ) : (
        <Icon name="mic-outline" color="muted" size={46 * scale} />
      )}
    </View>
  );
});

const AdviceLine = memo(function AdviceLine({ advice, hint, scale }) {
  return (
    <View style={[styles.line, { height: ADVICE_HEIGHT * scale }]}>
      <Words bold={!hint} color={hint && 'secondaryText'} size={15 * scale}>
        {advice ?? hint}
      </Words>
    </View>
  );
});

/**
 * The words under the arc. They grow with the dial, not the system's text.
 * @param {Object} props.words From `describeReadout`.
 */
export default function Readout({ words, zone, scale, noteScale }) {
  const { note, cents, hz, listening, advice, hint } = words;
  const size = { gap: 16 * scale, height: CENTS_HEIGHT * scale };
  return (
    <>
      <NoteLine note={note} scale={noteScale} />
      <View style={[styles.line, size]}>
        <Words bold color={zone ?? 'text'} size={18 * scale}>
          {cents ?? listening}
        </Words>
        {hz && (
          <Words color="secondaryText" size={18 * scale}>
            {hz}
          </Words>
        )}
      </View>
      <AdviceLine advice={advice} hint={hint} scale={scale} />
    </>
  );
}
