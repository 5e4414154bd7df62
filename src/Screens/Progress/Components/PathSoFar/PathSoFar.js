import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Rows from '../../../../Components/Rows';
import { usePlace } from '../../../../State/Routine/queries';
import { stepRow } from '../../../../Translations/describeRoutine';
import { useTexts } from '../../../../Translations/useTexts';

const PASSED_SHOWN = 2;

/** The last steps passed, the current one and the next, and the way to all. */
function PathSoFar({ today }) {
  const { t, format } = useTexts();
  const navigation = useNavigation();
  const { data: place } = usePlace(today, useIsFocused());
  if (!place) {
    return null;
  }

  const { steps, current, next } = place;
  const passed = steps.slice(0, current?.index).filter((step) => step.isPassed);
  const rows = [...passed.slice(-PASSED_SHOWN), current, next]
    .filter(Boolean)
    .map((step) => ({ kind: 'text', ...stepRow(step, place, t, format) }));
  const all = {
    kind: 'link',
    label: t('routine.path.all'),
    onPress: () => navigation.navigate('Path'),
  };
  return (
    <Rows
      title={t('common.screens.Path')}
      rows={[...rows, all]}
      note={!current && t('routine.path.finished')}
    />
  );
}

export default memo(PathSoFar);
