import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NEEDLE_RANGE_CENTS } from '../../State/Microphone/useMeter';
import { useFormat } from '../../Translations/useFormat';
import Label from '../Label';

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    left: 0,
    position: 'absolute',
    right: 0,
  },
  ends: { justifyContent: 'space-between' },
  figures: { fontVariant: ['tabular-nums'] },
});

/** The words under the arc. They grow with the dial, not the system's text. */
export default function Readout({ pitch, advice, zone, scale }) {
  const { t } = useTranslation();
  const format = useFormat();

  function lineAt(top, height) {
    return [styles.line, { top: top * scale, height: height * scale }];
  }

  function sized(fontSize) {
    return {
      allowFontScaling: false,
      numberOfLines: 1,
      style: [styles.figures, { fontSize: fontSize * scale }],
    };
  }

  return (
    <>
      <View
        style={[lineAt(104, 20), styles.ends, { marginHorizontal: 10 * scale }]}
      >
        {[-NEEDLE_RANGE_CENTS, NEEDLE_RANGE_CENTS].map((cents) => (
          <Label key={cents} color="secondaryText" {...sized(14)}>
            {format.signed(cents)}
          </Label>
        ))}
      </View>
      <View style={lineAt(72, 68)}>
        {pitch && (
          <Label variant="display" {...sized(56)}>
            {format.note(pitch.spelling)}
          </Label>
        )}
        {!pitch && (
          <Label color="secondaryText" {...sized(20)}>
            {t('tuner.needle.listening')}
          </Label>
        )}
      </View>
      <View style={[lineAt(138, 22), { gap: 16 * scale }]}>
        {pitch && (
          <>
            <Label bold color={zone} {...sized(18)}>
              {`${format.signed(pitch.cents)} ${t('common.units.cents')}`}
            </Label>
            <Label color="secondaryText" {...sized(18)}>
              {`${format.number(pitch.hz, 1)} ${t('common.units.hz')}`}
            </Label>
          </>
        )}
      </View>
      <View style={lineAt(160, 20)}>
        {advice && (
          <Label bold {...sized(15)}>
            {advice}
          </Label>
        )}
      </View>
    </>
  );
}
