import Badge from '../../Badge';
import Icon from '../../Icon';
import Spinner from '../../Spinner';
import Touchable from '../../Touchable';
import TextRow from '../TextRow';

/**
 * A row that leads somewhere or does something. Other props go to `TextRow`.
 * @param {?string} [props.trailingIcon] Null for an action that stays here.
 */
export default function LinkRow({
  hint,
  badge,
  trailingIcon = 'chevron-forward',
  busy,
  disabled,
  onPress,
  onLongPress,
  ...rest
}) {
  return (
    <Touchable
      accessibilityHint={hint}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <TextRow {...rest}>
        {busy && <Spinner />}
        {Boolean(badge) && <Badge>{badge}</Badge>}
        {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
      </TextRow>
    </Touchable>
  );
}
