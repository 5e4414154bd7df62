import { INSTRUMENTS } from '../../Model/Instruments/instruments';
import { LEVELS } from '../../Model/Instruments/levels';
import { settingsForLevel } from '../../Model/Settings/settings';
import { useChangeInstrument } from '../../State/profiles';
import { useSetting, useUpdateSettings } from '../../State/settings';
import { LANGUAGES } from '../../Translations';
import { useTexts } from '../../Translations/useTexts';
import Rows from '../Rows';

/**
 * Instrument, level and language, saved as they change.
 * @param {'choice'|'picker'} props.kind How instrument and level are offered.
 */
export default function PlayerRows({ title, kind }) {
  const { t } = useTexts();
  const settings = {
    instrument: useSetting('instrument'),
    level: useSetting('level'),
    language: useSetting('language'),
  };
  const update = useUpdateSettings();
  const changeInstrument = useChangeInstrument();
  const isOnboarded = useSetting('onboarded');

  function optionsOf(table, area) {
    return Object.keys(table).map((value) => ({
      value,
      label: t(`common.${area}.${value}`),
    }));
  }

  function chooseInstrument(instrument) {
    if (isOnboarded) {
      changeInstrument(instrument);
    } else {
      // During onboarding no profile is switched to, so the chosen level stays.
      update({ profileId: instrument, instrument });
    }
  }

  function chooseLevel(level) {
    if (level !== settings.level) {
      update(settingsForLevel(level));
    }
  }

  return (
    <Rows
      title={title}
      note={t('settings.levelNote')}
      rows={[
        {
          kind,
          id: 'instrument',
          perLine: 3,
          label: t('settings.instrument'),
          options: optionsOf(INSTRUMENTS, 'instruments'),
          value: settings.instrument,
          onChange: chooseInstrument,
        },
        {
          kind,
          id: 'level',
          label: t('settings.level'),
          options: optionsOf(LEVELS, 'levels'),
          value: settings.level,
          onChange: chooseLevel,
        },
        {
          kind: 'picker',
          id: 'language',
          label: t('settings.language'),
          options: Object.entries(LANGUAGES).map(([value, label]) => ({
            value,
            label,
          })),
          value: settings.language,
          onChange: (language) => update({ language }),
        },
      ]}
    />
  );
}
