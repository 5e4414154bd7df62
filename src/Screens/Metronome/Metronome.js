import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../Components/Button';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import KeepAwake from '../../Device/KeepAwake';
import { LIMITS } from '../../Model/Settings/limits';
import { useSetting } from '../../State/settings';
import { useChoices } from '../../State/Setup/useChoices';
import { useMetronomePlayer } from '../../State/Sound/useMetronomePlayer';

const BEATS_PER_BAR = { min: 1, max: 12, step: 1 };
const SUBDIVISIONS = [1, 2, 3, 4];
const DEFAULTS = { beatsPerBar: 4, accent: true, subdivision: 1 };

/** A metronome that remembers its values, and is silent once it is left. */
export default function Metronome() {
  const { t } = useTranslation();
  const defaultBpm = useSetting('defaultBpm');
  const [choices, choose] = useChoices('metronome');
  const values = { bpm: defaultBpm, ...DEFAULTS, ...choices };
  const { isPlaying, start, stop } = useMetronomePlayer(values);

  useFocusEffect(
    useCallback(
      function stopOnLeaving() {
        return stop;
      },
      [stop],
    ),
  );

  function field(name) {
    return {
      value: values[name],
      onChange: (value) => choose({ [name]: value }),
    };
  }

  return (
    <Page
      footer={
        <Button
          kind="main"
          submits={!isPlaying}
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'common.stop' : 'common.start')}
          onPress={isPlaying ? stop : start}
        />
      }
    >
      {isPlaying && <KeepAwake />}
      <Rows
        rows={[
          {
            kind: 'number',
            label: t('common.tempo'),
            unit: t('common.units.bpm'),
            limit: LIMITS.bpm,
            ...field('bpm'),
          },
          {
            kind: 'number',
            label: t('metronome.beatsPerBar'),
            limit: BEATS_PER_BAR,
            ...field('beatsPerBar'),
          },
          { kind: 'switch', label: t('metronome.accent'), ...field('accent') },
          {
            kind: 'choice',
            label: t('metronome.subdivision'),
            detail: t('metronome.clicks', { count: values.subdivision }),
            options: SUBDIVISIONS.map((count) => ({
              value: count,
              label: String(count),
              spoken: t('metronome.clicks', { count }),
            })),
            ...field('subdivision'),
          },
        ]}
      />
    </Page>
  );
}
