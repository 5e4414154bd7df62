import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import BeatLights from '../../Components/BeatLights';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import KeepAwake from '../../Device/KeepAwake';
import { LIMITS } from '../../Model/Settings/limits';
import { useSetting } from '../../State/settings';
import { useChoices } from '../../State/Setup/useChoices';
import { useMetronomePlayer } from '../../State/Sound/useMetronomePlayer';
import { useTexts } from '../../Translations/useTexts';

const BEATS_PER_BAR = { min: 1, max: 12, step: 1 };
const SUBDIVISIONS = [1, 2, 3, 4];
const DEFAULTS = { beatsPerBar: 4, accent: true, subdivision: 1 };

const styles = StyleSheet.create({
  lights: { flex: 0, flexBasis: 44, justifyContent: 'center' },
});

/** The tempo and bar of a plan's beat. A long bar is counted in equal parts. */
function valuesOf({ durationMs, beatsInBar }) {
  let beatsPerBar = Math.min(beatsInBar, BEATS_PER_BAR.max);
  while (beatsInBar % beatsPerBar !== 0) {
    beatsPerBar -= 1;
  }
  return { bpm: Math.round(60000 / durationMs), beatsPerBar };
}

/**
 * A metronome that remembers what is chosen on it, and is silent once it is
 * left. From a session it opens with `route.params.beat`, one of the plan's.
 */
export default function Metronome({ route }) {
  const { t } = useTexts();
  const defaultBpm = useSetting('defaultBpm');
  const [choices, choose] = useChoices('metronome');
  const given = route.params?.beat;
  const [shown, setShown] = useState(given && valuesOf(given));
  const values = { bpm: defaultBpm, ...DEFAULTS, ...choices, ...shown };
  const { isPlaying, beat, start, stop } = useMetronomePlayer(values);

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
      onChange(value) {
        setShown({ ...shown, [name]: value });
        choose({ [name]: value });
      },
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
      <Card>
        <BeatLights
          total={values.beatsPerBar}
          beat={beat}
          style={styles.lights}
        />
      </Card>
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
