import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import LoadingState from '../../../../Components/LoadingState';
import Section from '../../../../Components/Section';
import Segments from '../../../../Components/Segments';
import { overrunMinutes } from '../../../../Model/Routine/homework';
import { DAY_MINUTES } from '../../../../Model/Routine/routineChoices';
import { useDay } from '../../../../State/Routine/queries';
import { useRoutineChoices } from '../../../../State/Routine/useRoutineChoices';
import {
  playedCount,
  stepName,
} from '../../../../Translations/describeRoutine';
import { useTexts } from '../../../../Translations/useTexts';
import { dayLines } from '../../utils/dayLines';
import DayLine from '../DayLine';

const styles = StyleSheet.create({ start: { marginTop: 8 } });

function Finished({ day, onMore }) {
  const { t, language } = useTexts();
  const { tomorrow } = day.outcome;
  const name = tomorrow
    ? stepName(tomorrow, t, language)
    : t('routine.roles.review');
  return (
    <>
      <View>
        <Label variant="heading">{t('routine.done.title')}</Label>
        <Label color="secondaryText">{playedCount(day.items, t)}</Label>
      </View>
      <Label>{`${t('routine.done.tomorrow')} · ${name}`}</Label>
      <Button icon="play" label={t('routine.done.more')} onPress={onMore} />
    </>
  );
}

const DayCard = memo(function DayCard({ today, day }) {
  const { t, language } = useTexts();
  const { choices, setMinutes, addMinutes } = useRoutineChoices(today);
  const navigation = useNavigation();
  const onStart = () => navigation.navigate('Routine', { day: today });
  const isBegun = day.items.some(({ run }) => run);
  const overrun = overrunMinutes(
    day.items,
    choices.minutes + choices.today.extraMinutes,
  );

  function playMore() {
    addMinutes(day.items);
    onStart();
  }

  return (
    <Section title={t('common.screens.Routine')}>
      <Card>
        {day.outcome ? (
          <Finished day={day} onMore={playMore} />
        ) : (
          <>
            {dayLines(day, t, language).map(({ role, ...line }) => (
              <DayLine key={role} {...line} />
            ))}
            {overrun && (
              <Label variant="caption" color="secondaryText">
                {t('routine.homework.overrun', { minutes: overrun })}
              </Label>
            )}
            <Button
              kind="main"
              icon="play"
              label={t(isBegun ? 'routine.goOn' : 'routine.start')}
              style={styles.start}
              onPress={onStart}
            />
          </>
        )}
        <Segments
          label={t('routine.length')}
          options={DAY_MINUTES.map((minutes) => ({
            value: minutes,
            // Four units would not fit on one line of a small phone.
            label:
              minutes === choices.minutes
                ? t('routine.minutes', { minutes })
                : String(minutes),
            spoken: t('routine.minutes', { minutes }),
          }))}
          value={choices.minutes}
          onChange={setMinutes}
        />
      </Card>
    </Section>
  );
});

/** The day's exercises with their minutes, and the one button that plays them. */
export default function Today({ today }) {
  // A session that ends over this screen has its result drawn first.
  const query = useDay(today, useIsFocused());
  return query.data ? (
    <DayCard today={today} day={query.data} />
  ) : (
    <LoadingState query={query} />
  );
}
