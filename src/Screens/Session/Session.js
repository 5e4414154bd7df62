import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../Components/Button';
import Notice from '../../Components/Notice';
import Spinner from '../../Components/Spinner';
import { useSessionPlan } from '../../State/Session/useSessionPlan';
import Interlude from './Components/Interlude';
import Stage from './Components/Stage';

const styles = StyleSheet.create({ spinner: { flex: 1 } });

/** Plays `route.params.exercise`, then gives way to its result. */
export default function Session({ navigation, route }) {
  const { t } = useTranslation();
  const { plan, problem } = useSessionPlan(route.params.exercise);
  const isLocked = problem === 'pieceLocked';
  const area = problem === 'unplayable' ? 'session' : 'pieces';

  if (plan) {
    return <Stage plan={plan} />;
  }
  return (
    <Interlude>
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
    </Interlude>
  );
}
