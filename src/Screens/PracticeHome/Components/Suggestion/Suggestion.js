import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import Section from '../../../../Components/Section';
import { suggestionFor } from '../../../../Model/Statistics/suggestion';
import { useSetting } from '../../../../State/settings';
import { describeExercise } from '../../../../Translations/describeExercise';
import { describeAdvice } from '../../../../Translations/describeAdvice';
import { useFormat } from '../../../../Translations/useFormat';

/** What to play next and why, from what `loadHome` has read. */
export default function Suggestion({ history, onPlay, onTune }) {
  const { t } = useTranslation();
  const format = useFormat();
  const instrument = useSetting('instrument');
  const level = useSetting('level');
  const defaultBpm = useSetting('defaultBpm');
  const { reason, exercise, finding, weakKey } = useMemo(
    () => suggestionFor(history, { instrument, level, defaultBpm }),
    [history, instrument, level, defaultBpm],
  );

  const found = finding && describeAdvice(finding, t, format);
  const { title, detail } = exercise
    ? describeExercise(exercise, t, format.language)
    : found;
  const why =
    found?.headline ??
    t(`home.reasons.${reason}`, {
      accuracy: weakKey && format.percent(weakKey.accuracyPct),
    });

  return (
    <Section title={t('home.upNext')}>
      <Card>
        <View>
          <Label variant="heading">{title}</Label>
          {Boolean(detail) && (
            <Label variant="caption" color="secondaryText">
              {detail}
            </Label>
          )}
        </View>
        <Label>{why}</Label>
        {exercise ? (
          <Button
            kind="main"
            icon="play"
            label={t('home.playNow')}
            hint={title}
            onPress={() => onPlay(exercise)}
          />
        ) : (
          <Button
            kind="main"
            icon="speedometer-outline"
            label={t('advice.openTuner')}
            onPress={onTune}
          />
        )}
      </Card>
    </Section>
  );
}
