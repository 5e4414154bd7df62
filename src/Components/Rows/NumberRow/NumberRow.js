import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToast } from '../../../State/toast';
import { GUTTER, TYPE } from '../../../Theme';
import { useTexts } from '../../../Translations/useTexts';
import Button from '../../Button';
import Label from '../../Label';
import { useFieldCheck } from '../../Page/fieldChecks';
import TextField from '../../TextField';
import { useNumberDraft } from './useNumberDraft';

const DIGIT_WIDTH = 10;
const FIELD_PADDING = 6;
const MIN_DIGITS = 5;

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 6 },
  line: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  names: { flexGrow: 1, maxWidth: '100%', paddingRight: 4 },
  controls: { flexDirection: 'row', marginLeft: 'auto', marginRight: -10 },
  step: { paddingHorizontal: 0 },
  field: { paddingHorizontal: FIELD_PADDING, textAlign: 'center' },
});

/**
 * A number that is typed or stepped. `onChange` only ever gets allowed values.
 * @param {{min, max, step, stride}} props.limit − and + change it by the
 *   `stride`, or else by one step.
 * @param {string} [props.unit]
 * @param {object} [props.action] Props of an icon button that replaces − and +.
 * @param {() => void} [props.onSettle] Follows a change that is final, which one
 *   made while typing is not.
 */
export default function NumberRow({
  label,
  unit,
  detail,
  value,
  limit,
  action,
  onChange,
  onSettle,
}) {
  const { t, format } = useTexts();
  const toast = useToast();
  const { fontScale } = useWindowDimensions();
  const draft = useNumberDraft({ value, limit, onChange, onSettle });
  const { min, max, step, stride = step } = limit;
  const isWhole = Number.isInteger(step);
  const digits = Math.max(MIN_DIGITS, String(max).length);
  const scale = Math.min(fontScale, TYPE.body.maxScale);
  const width = digits * DIGIT_WIDTH * scale + 2 * FIELD_PADDING;

  function describeLimit() {
    return t(step === 1 ? 'common.allowedWhole' : 'common.allowedSteps', {
      min: format.exact(min),
      max: format.exact(max),
      step: format.exact(step),
    });
  }

  // In a toast, since the row may be scrolled out of view.
  useFieldCheck(function reportRefusal() {
    if (draft.isUnmet) {
      draft.discard();
      toast(
        t('common.refusedField', {
          label,
          value: format.exact(value),
          allowed: describeLimit(),
        }),
      );
    }
    return !draft.isUnmet;
  });

  function iconButton({ onPress, ...props }) {
    function press() {
      draft.discard();
      onPress();
      onSettle?.();
    }
    return (
      <Button
        iconOnly
        repeats
        kind="plain"
        style={styles.step}
        onPress={press}
        {...props}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={styles.names}>
          <Label>{label}</Label>
          {Boolean(unit) && (
            <Label variant="caption" color="secondaryText">
              {unit}
            </Label>
          )}
        </View>
        <View style={styles.controls}>
          {!action &&
            iconButton({
              icon: 'remove',
              label: t('common.decrease', { label }),
              disabled: value <= min,
              onPress: () => onChange(Math.max(min, value - stride)),
            })}
          <TextField
            selectTextOnFocus
            label={label}
            accessibilityHint={unit}
            // iOS's key above the number pad is otherwise always in English.
            inputAccessoryViewButtonLabel={t('common.done')}
            inputMode={isWhole ? 'numeric' : 'decimal'}
            style={[styles.field, { width }]}
            value={draft.text ?? format.exact(value)}
            onChangeText={draft.type}
            onBlur={draft.finish}
          />
          {iconButton(
            action ?? {
              icon: 'add',
              label: t('common.increase', { label }),
              disabled: value >= max,
              onPress: () => onChange(Math.min(max, value + stride)),
            },
          )}
        </View>
      </View>
      {draft.isRefused && (
        <Label role="alert" variant="caption" color="off">
          {describeLimit()}
        </Label>
      )}
      {Boolean(detail) && (
        <Label variant="caption" color="secondaryText">
          {detail}
        </Label>
      )}
    </View>
  );
}
