import { useMemo, useState } from 'react';

import ExerciseSetup from '../../Components/ExerciseSetup';
import { freshSeed, randomSetup } from '../../Model/Exercises/randomSetup';
import { useSettings } from '../../State/settings';
import { useSetupChoices } from '../../State/Setup/useChoices';
import { foldedGroups, randomGroups } from './utils/randomGroups';

/**
 * Chooses random notes and starts them. A typed seed is remembered, as it may
 * be homework; otherwise each visit draws new notes.
 */
export default function RandomSetup() {
  const settings = useSettings();
  const [choices, choose] = useSetupChoices('random');
  const [seed, setSeed] = useState(freshSeed);
  const setup = useMemo(
    () => randomSetup(settings, { seed, ...choices }),
    [settings, seed, choices],
  );

  function drawSeed() {
    setSeed(freshSeed(setup.exercise.params.seed));
    choose({ seed: null });
  }

  return (
    <ExerciseSetup
      {...setup}
      choose={choose}
      groupsOf={(form) => randomGroups(form, drawSeed)}
      foldedGroupsOf={foldedGroups}
    />
  );
}
