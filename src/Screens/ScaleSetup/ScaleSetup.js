import { useMemo } from 'react';

import ExerciseSetup from '../../Components/ExerciseSetup';
import { scaleSetup } from '../../Model/Exercises/scaleSetup';
import { useSettings } from '../../State/settings';
import { useSetupChoices } from '../../State/Setup/useChoices';
import { foldedGroups, scaleGroups } from './utils/scaleGroups';
import { useHomeworkRow } from './utils/useHomeworkRow';

/** Chooses a scale and starts it. */
export default function ScaleSetup() {
  const settings = useSettings();
  const [choices, choose] = useSetupChoices('scale');
  const setup = useMemo(
    () => scaleSetup(settings, choices),
    [settings, choices],
  );
  const homeworkRow = useHomeworkRow(setup.exercise);

  return (
    <ExerciseSetup
      {...setup}
      choose={choose}
      groupsOf={scaleGroups}
      foldedGroupsOf={foldedGroups}
      lastRow={homeworkRow}
    />
  );
}
