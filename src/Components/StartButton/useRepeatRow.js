import { useRepeats } from '../../State/Setup/useRepeats';
import { useTexts } from '../../Translations/useTexts';

/** The row of a setup that has its Start repeat the session by itself. */
export function useRepeatRow() {
  const { t } = useTexts();
  const [repeats, setRepeats] = useRepeats();
  return {
    kind: 'switch',
    label: t('routine.repeats.label'),
    detail: t('routine.repeats.about'),
    value: repeats,
    onChange: setRepeats,
  };
}
