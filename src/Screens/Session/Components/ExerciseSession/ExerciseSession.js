import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Button from '../../../../Components/Button';
import Notice from '../../../../Components/Notice';
import Spinner from '../../../../Components/Spinner';
import { useSessionPlan } from '../../../../State/Session/useSessionPlan';
import { useTexts } from '../../../../Translations/useTexts';
import PageWithBack from '../PageWithBack';
import RunningSession from '../RunningSession';

const styles = StyleSheet.create({ spinner: { flex: 1 } });

/**
 * Plans an exercise and plays it.
 * @param {Function} props.onFinish Gets `{sessionId, result}`, once.
 * @param {boolean} [props.isHandsFree] See `createSession`.
 * @param {{caption: string, onSkip: Function}} [props.inRoutine] Makes it one of
 *   a day's exercises: Skip takes the place of Stop, and Back ends the practice.
 */
export default function ExerciseSession({ exercise, ...running }) {
  const navigation = useNavigation();
  const { t } = useTexts();
  const { plan, problem } = useSessionPlan(exercise);
  const isLocked = problem === 'pieceLocked';
  const area = problem === 'unplayable' ? 'session' : 'pieces';

  if (plan) {
    return <RunningSession plan={plan} {...running} />;
  }
  return (
    <PageWithBack>
      {problem ? (
        <Notice
          icon={isLocked ? 'lock-closed-outline' : 'alert-circle-outline'}
          title={t(`${area}.${problem}.title`)}
          message={t(`${area}.${problem}.message`)}
        >
          {isLocked && (
            <Button
              kind="main"
              label={t('session.seePro')}
              onPress={() => navigation.replace('Paywall')}
            />
          )}
        </Notice>
      ) : (
        <Spinner label={t('session.preparing')} style={styles.spinner} />
      )}
    </PageWithBack>
  );
}
