import { memo } from 'react';
import { View } from 'react-native';

import Label from '../../../Components/Label';
import Touchable from '../../../Components/Touchable';
import { THUMB } from '../../../Model/Instruments/hands';
import { noteName } from '../../../Model/Music/noteNames';
import { themedStyles } from '../../../Theme';
import { spokenNoteName } from '../../../Translations/musicWords';
import { useTexts } from '../../../Translations/useTexts';
import { describePlace } from '../utils/describePlace';
import { describeSpot } from '../utils/neck';

// Six strings leave no room for larger text; the read-out has it in full.
const MAX_FONT_SCALE = 1.15;

const useStyles = themedStyles((colors) => ({
  target: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  dot: {
    backgroundColor: colors.muted,
    borderRadius: 5,
    height: 10,
    width: 10,
  },
  note: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderColor: colors.separator,
    borderRadius: 19,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: 38,
    minWidth: 40,
    paddingHorizontal: 2,
  },
  reached: { backgroundColor: colors.surface, borderColor: colors.accent },
  stretch: { borderStyle: 'dashed' },
  tonic: { borderWidth: 3 },
  current: { backgroundColor: colors.accent, borderColor: colors.accent },
  text: { lineHeight: 15 },
}));

/**
 * A note on the neck: its name, and its finger if the position reaches it. A
 * note outside the key is only a dot until it is tapped.
 * @param {object|null} props.current The highlighted note, if it is this one.
 */
function Spot({ view, current, onTap, ...spot }) {
  const styles = useStyles();
  const { t, language } = useTexts();
  const note = { ...describeSpot(spot, view), ...current };
  const isCurrent = current !== null;
  const { spelling, finger, stretch, isInKey, isTonic } = note;
  const isReached = finger !== undefined;
  const text = {
    variant: 'caption',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.text,
  };
  const nameColor = isReached ? 'text' : 'secondaryText';
  const words = [
    spokenNoteName(spelling, t, language),
    describePlace(note, view.instrument, t, language),
    !isInKey && t('fingerboard.outOfKey'),
  ];
  // The spot is a picture, and its description names the button.
  const picture = {
    role: 'img',
    'aria-label': words.filter(Boolean).join(', '),
  };

  return (
    <Touchable style={styles.target} onPress={() => onTap(spot)}>
      {isInKey || isCurrent ? (
        <View
          {...picture}
          testID={isCurrent ? 'current-spot' : undefined}
          style={[
            styles.note,
            isReached && styles.reached,
            stretch && styles.stretch,
            isTonic && styles.tonic,
            isCurrent && styles.current,
          ]}
        >
          <Label
            {...text}
            bold={isReached}
            color={isCurrent ? 'onAccent' : nameColor}
          >
            {noteName(spelling, language, { octave: false })}
          </Label>
          {isReached && (
            <Label {...text} bold color={isCurrent ? 'onAccent' : 'accent'}>
              {finger === THUMB ? t('fingerboard.thumb') : finger}
            </Label>
          )}
        </View>
      ) : (
        <View {...picture} style={styles.dot} />
      )}
    </Touchable>
  );
}

export default memo(Spot);
