import { useNavigation } from '@react-navigation/native';

import { useRepeats } from '../../State/Setup/useRepeats';
import { usePreparedBacking } from '../../State/Sound/usePreparedBacking';
import { useTexts } from '../../Translations/useTexts';
import Button from '../Button';

/**
 * The main action of a setup screen. It has the plan's sound rendered while
 * the screen is open, so that the session starts at once.
 * @param {?object} props.plan Null while there is nothing to play.
 */
export default function StartButton({ exercise, plan }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const [repeats] = useRepeats();
  usePreparedBacking(plan);

  return (
    <Button
      submits
      kind="main"
      icon="play"
      label={t('common.start')}
      hint={t('setup.startHint')}
      disabled={!plan}
      onPress={() => navigation.navigate('Session', { exercise, repeats })}
    />
  );
}
