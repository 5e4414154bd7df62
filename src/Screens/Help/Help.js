import { StyleSheet, View } from 'react-native';

import Card from '../../Components/Card';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import Section from '../../Components/Section';
import VerdictMark from '../../Components/VerdictMark';
import { IN_TIME_MS } from '../../Model/Scoring/verdict';
import { useTexts } from '../../Translations/useTexts';

const VERDICTS = ['inTune', 'sharp', 'flat', 'late', 'missed'];
const FIGURES = ['accuracy', 'meanCents', 'rhythm'];

const styles = StyleSheet.create({
  list: { gap: 12 },
  entry: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
});

function Entry({ name, meaning, children }) {
  return (
    <View accessible style={styles.entry}>
      {children}
      <View style={styles.words}>
        <Label bold>{name}</Label>
        <Label color="secondaryText">{meaning}</Label>
      </View>
    </View>
  );
}

/** What cents, the marks, the figures and the advice mean. */
export default function Help() {
  const { t } = useTexts();
  return (
    <Page isText>
      <Section title={t('help.cents.title')}>
        <Card>
          <Label>{t('help.cents.text')}</Label>
        </Card>
      </Section>
      <Section title={t('help.marks.title')}>
        <Card style={styles.list}>
          {VERDICTS.map((verdict) => (
            <Entry
              key={verdict}
              name={t(`common.verdicts.${verdict}`)}
              meaning={t(`help.marks.${verdict}`)}
            >
              <VerdictMark verdict={verdict} />
            </Entry>
          ))}
        </Card>
      </Section>
      <Section title={t('help.figures.title')}>
        <Card style={styles.list}>
          {FIGURES.map((figure) => (
            <Entry
              key={figure}
              name={t(`result.${figure}`)}
              meaning={t(`help.figures.${figure}`, { ms: IN_TIME_MS })}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('help.advice.title')}>
        <Card>
          <Label>{t('help.advice.text')}</Label>
        </Card>
      </Section>
    </Page>
  );
}
