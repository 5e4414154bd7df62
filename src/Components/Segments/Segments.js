import { View } from 'react-native';

import { RADIUS, themedStyles } from '../../Theme';
import Label from '../Label';
import Touchable from '../Touchable';

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    borderColor: colors.separator,
    borderRadius: RADIUS,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 8,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

/**
 * A few choices side by side, of which one is on.
 * @param {{value, label, spoken?, disabled?}[]} props.options `spoken`
 *   replaces the label for screen readers.
 * @param {number} [props.perLine] The most choices on one line.
 */
export default function Segments({ label, options, value, perLine, onChange }) {
  const styles = useStyles();
  const share = perLine && { minWidth: `${100 / (perLine + 1)}%` };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spoken}
            disabled={Boolean(option.disabled)}
            style={[styles.segment, share, isChosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <Label centered color={isChosen ? 'onAccent' : 'text'}>
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}
