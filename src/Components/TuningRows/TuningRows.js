import { INSTRUMENTS } from '../../Model/Instruments/instruments';
import { TUNINGS } from '../../Model/Music/tunings';
import { LIMITS } from '../../Model/Settings/limits';
import { useSetting, useUpdateSettings } from '../../State/settings';
import { useTexts } from '../../Translations/useTexts';
import Rows from '../Rows';

/**
 * The reference pitch and the tolerance, saved as they change.
 * @param {boolean} [props.offersTunings] Adds equal, Pythagorean or just.
 */
export default function TuningRows({ title, offersTunings }) {
  const { t } = useTexts();
  const update = useUpdateSettings();
  const { fretted } = INSTRUMENTS[useSetting('instrument')];
  const tuning = useSetting('tuning');
  const tuningRow = fretted
    ? { kind: 'text', value: t('settings.tunings.equal') }
    : {
        kind: 'picker',
        options: TUNINGS.map((value) => ({
          value,
          label: t(`settings.tunings.${value}`),
        })),
        value: tuning,
        onChange: (value) => update({ tuning: value }),
      };
  return (
    <Rows
      title={title}
      note={
        offersTunings &&
        t(`settings.tuningNotes.${fretted ? 'fretted' : tuning}`)
      }
      rows={[
        {
          kind: 'number',
          label: t('settings.reference'),
          unit: t('common.units.hz'),
          limit: LIMITS.referenceHz,
          value: useSetting('referenceHz'),
          onChange: (referenceHz) => update({ referenceHz }),
        },
        {
          kind: 'number',
          label: t('settings.tolerance'),
          unit: `± ${t('common.units.cents')}`,
          limit: LIMITS.toleranceCents,
          value: useSetting('toleranceCents'),
          onChange: (toleranceCents) => update({ toleranceCents }),
        },
        offersTunings && { label: t('settings.tuning'), ...tuningRow },
      ]}
    />
  );
}
