import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreparedBacking } from '../../State/Sound/usePreparedBacking';
import Button from '../Button';

/**
 * The main action of a setup screen. It has the plan's sound rendered while
 * the screen is open, so that the session starts at once.
 * @param {?object} props.plan Null while there is nothing to play. It may lag
 *   behind `exercise`.
 */
export default function StartButton({ exercise, plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStarted = useRef(false);

  usePreparedBacking(plan);
  useFocusEffect(
    useCallback(() => {
      hasStarted.current = false;
    }, []),
  );

  function start() {
    if (!hasStarted.current) {
      hasStarted.current = true;
      navigation.navigate('Session', { exercise });
    }
  }

  return (
    <Button
      kind="main"
      icon="play"
      label={t('common.start')}
      hint={t('setup.startHint')}
      disabled={!plan}
      onPress={start}
    />
  );
}
