import { StyleSheet } from 'react-native';

import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Section from '../../../../Components/Section';
import SessionRow from '../../../../Components/SessionRow';
import { usePreparedRepeat } from '../../../../State/Session/usePreparedRepeat';
import { useTexts } from '../../../../Translations/useTexts';

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingRight: 12 },
  session: { flex: 1, paddingLeft: 12, paddingRight: 8 },
});

/** The last score, and a button that plays the same notes again. */
export default function LastSession({ session, today, onOpen, onRepeat }) {
  const { t } = useTexts();
  usePreparedRepeat(session.exercise);
  return (
    <Section title={t('home.lastSession')}>
      <Card flush style={styles.card}>
        <SessionRow
          session={session}
          today={today}
          style={styles.session}
          onPress={() => onOpen(session.id)}
        />
        <Button
          iconOnly
          icon="repeat"
          label={t('home.repeat')}
          onPress={() => onRepeat(session.exercise)}
        />
      </Card>
    </Section>
  );
}
