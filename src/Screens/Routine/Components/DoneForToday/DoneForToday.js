import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Icon from '../../../../Components/Icon';
import Label from '../../../../Components/Label';
import Page from '../../../../Components/Page';
import Section from '../../../../Components/Section';
import { GUTTER } from '../../../../Theme';
import {
  playedCount,
  scaleName,
  stepName,
  stepNeeds,
} from '../../../../Translations/describeRoutine';
import { useTexts } from '../../../../Translations/useTexts';

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: 2, paddingTop: GUTTER / 2 },
  buttons: { gap: GUTTER / 2 },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});

function Entries({ title, entries }) {
  return (
    entries.length > 0 && (
      <Section title={title}>
        <Card>
          {entries.map(({ name, detail }, index) => (
            <View key={index}>
              <Label variant="heading">{name}</Label>
              {detail && <Label color="secondaryText">{detail}</Label>}
            </View>
          ))}
        </Card>
      </Section>
    )
  );
}

/** What got better, what was passed, and what tomorrow brings. */
export default function DoneForToday({ day, onMore, onDone }) {
  const { t, format } = useTexts();
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const { language } = format;
  const { gains, passed, tomorrow, goesBack } = day.outcome;

  function describeGain({ exercise, field, from, to, isSlower }) {
    const write = field === 'bpm' ? format.number : format.percent;
    const gain = t(`routine.done.gains.${field}`, {
      from: write(from),
      to: write(to),
    });
    return {
      name: scaleName(exercise, t, language),
      detail: isSlower ? t('routine.done.gains.slower', { gain }) : gain,
    };
  }

  const ahead = tomorrow
    ? {
        name: stepName(tomorrow, t, language),
        detail: goesBack
          ? t('routine.path.easier')
          : stepNeeds(tomorrow, day.place, t),
      }
    : { name: t('routine.roles.review'), detail: t('routine.path.finished') };
  const style = isSideways && styles.half;
  const footer = (
    <View style={[styles.buttons, isSideways && styles.row]}>
      <Button label={t('routine.done.more')} style={style} onPress={onMore} />
      <Button
        kind="main"
        label={t('common.done')}
        style={style}
        onPress={onDone}
      />
    </View>
  );

  return (
    <Page footer={footer}>
      <View style={styles.top}>
        {!isSideways && <Icon name="checkmark-circle-outline" size={48} />}
        <Label role="heading" aria-level={1} variant="title" centered>
          {t('routine.done.title')}
        </Label>
        <Label color="secondaryText" centered>
          {playedCount(day.items, t)}
        </Label>
      </View>
      <Entries
        title={t('routine.path.passed')}
        entries={passed.map((step) => ({ name: stepName(step, t, language) }))}
      />
      <Entries
        title={t('routine.done.better')}
        entries={gains.map(describeGain)}
      />
      <Entries title={t('routine.done.tomorrow')} entries={[ahead]} />
    </Page>
  );
}
