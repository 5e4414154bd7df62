import Badge from '../../Badge';
import Icon from '../../Icon';
import Spinner from '../../Spinner';
import Touchable from '../../Touchable';
import TextRow from '../TextRow';

/**
 * A row that leads somewhere or does something. Other props go to `TextRow`.
 * @param {?string} [props.trailingIcon] Null for an action that stays here.
 * @param {boolean} [props.isExpanded] For a row that unfolds others.
 */
export default function LinkRow({
  hint,
  badge,
  trailingIcon = 'chevron-forward',
  busy,
  isExpanded,
  disabled,
  onPress,
  onLongPress,
  ...rest
}) {
  return (
    <Touchable
      accessibilityHint={hint}
      aria-busy={busy}
      aria-expanded={isExpanded}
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
