import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Label from '../../../../Components/Label';
import Touchable from '../../../../Components/Touchable';
import VerdictMark from '../../../../Components/VerdictMark';
import { RADIUS, themedStyles } from '../../../../Theme';
import {
  spokenNoteName,
  stringName,
} from '../../../../Translations/musicWords';
import { useFormat } from '../../../../Translations/useFormat';
import { describeTendency } from '../../utils/describeTendency';

/** The mark of each tendency that has one. */
export const MARKS = { sharp: 'sharp', flat: 'flat', centred: 'inTune' };

const useStyles = themedStyles((colors) => ({
  target: { alignSelf: 'stretch', alignItems: 'center', padding: 3 },
  spot: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: RADIUS,
    borderWidth: 1,
    height: 38,
    justifyContent: 'center',
    maxWidth: 50,
    width: '100%',
  },
  lean: { alignItems: 'center', flexDirection: 'row', gap: 2, height: 14 },
  cents: { fontSize: 11 },
}));

/** One place on the tendency map: its note, its mark and its mean cents. */
export default function TendencySpot({ spot, instrument, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { spelling, string, tendency, cents } = spot;
  const spoken = [
    spokenNoteName(spelling, t, format.language),
    stringName(instrument, string, t, format.language),
    describeTendency(spot, t, format),
  ];
  return (
    <Touchable
      aria-label={spoken.join(', ')}
      style={styles.target}
      onPress={onPress}
    >
      <View style={styles.spot}>
        <Label bold allowFontScaling={false} variant="caption">
          {format.note(spelling, { octave: false })}
        </Label>
        {MARKS[tendency] && (
          <View style={styles.lean}>
            <VerdictMark verdict={MARKS[tendency]} size={11} />
            {tendency !== 'centred' && (
              <Label allowFontScaling={false} color="off" style={styles.cents}>
                {format.signed(cents)}
              </Label>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}
