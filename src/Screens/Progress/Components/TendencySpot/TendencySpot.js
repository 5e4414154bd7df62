import Label from '../../../../Components/Label';
import Touchable from '../../../../Components/Touchable';
import { RADIUS, themedStyles } from '../../../../Theme';
import {
  spokenNoteName,
  stringName,
} from '../../../../Translations/musicWords';
import { useTexts } from '../../../../Translations/useTexts';
import { describeTendency } from '../../utils/describeTendency';

/** The mark of each tendency that has one. As text, it costs no drawing of its own. */
export const MARKS = {
  sharp: { sign: '▲', color: 'off', hasCents: true },
  flat: { sign: '▼', color: 'off', hasCents: true },
  centred: { sign: '✓', color: 'inTune' },
  weak: { sign: '!', color: 'near' },
};

const useStyles = themedStyles((colors) => ({
  spot: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: RADIUS,
    borderWidth: 1,
    justifyContent: 'center',
    marginVertical: 1,
    maxWidth: 52,
    width: '92%',
  },
  mark: { fontSize: 11 },
}));

/** One place on the tendency map: its note, its mark and its mean cents. */
export default function TendencySpot({ spot, instrument, onPress }) {
  const { t, format } = useTexts();
  const styles = useStyles();
  const { spelling, string, tendency, cents } = spot;
  const mark = MARKS[tendency];
  const spoken = [
    spokenNoteName(spelling, t, format.language),
    stringName(instrument, string, t, format.language),
    describeTendency(spot, t, format),
  ];
  return (
    <Touchable
      aria-label={spoken.join(', ')}
      style={styles.spot}
      onPress={onPress}
    >
      <Label bold allowFontScaling={false} variant="caption">
        {format.note(spelling, { octave: false })}
      </Label>
      {mark && (
        <Label
          bold
          allowFontScaling={false}
          color={mark.color}
          style={styles.mark}
        >
          {mark.hasCents ? `${mark.sign} ${format.signed(cents)}` : mark.sign}
        </Label>
      )}
    </Touchable>
  );
}
