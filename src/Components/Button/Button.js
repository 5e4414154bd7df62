import { RADIUS, themedStyles } from '../../Theme';
import Icon from '../Icon';
import Label from '../Label';
import { useCheckFields } from '../Page/fieldChecks';
import Spinner from '../Spinner';
import { usePressOnce } from '../TapShield';
import Touchable from '../Touchable';

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderColor: colors.accent,
    borderRadius: RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  main: { backgroundColor: colors.accentFill, borderWidth: 2, minHeight: 52 },
  destructive: { borderColor: colors.off },
  plain: { borderWidth: 0 },
  label: { flexShrink: 1 },
}));

/**
 * An outlined button.
 * @param {'main'|'destructive'|'plain'} [props.kind] A screen has one `main`.
 * @param {string} [props.hint] What a tap does, for screen readers.
 * @param {boolean} [props.iconOnly] Keeps the label for screen readers alone.
 * @param {boolean} [props.busy] Shows a spinner and ignores taps.
 * @param {boolean} [props.repeats] Counts quick taps, as a stepper must.
 * @param {boolean} [props.submits] Holds back once for a field on its page that
 *   refused what was typed.
 */
export default function Button({
  label,
  hint,
  icon,
  iconOnly,
  kind,
  busy,
  disabled,
  repeats,
  submits,
  style,
  onPress,
  ...rest
}) {
  const styles = useStyles();
  const checkFields = useCheckFields();
  const color = kind === 'destructive' ? 'off' : 'accent';

  const pressOnce = usePressOnce((event) => {
    if (!submits || checkFields()) {
      onPress(event);
    }
  });

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={hint}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      onPress={repeats ? onPress : pressOnce}
      {...rest}
    >
      {busy && <Spinner />}
      {icon && !busy && <Icon name={icon} color={color} />}
      {!iconOnly && (
        <Label
          centered
          color={color}
          style={styles.label}
          variant={kind === 'main' ? 'heading' : 'body'}
        >
          {label}
        </Label>
      )}
    </Touchable>
  );
}
