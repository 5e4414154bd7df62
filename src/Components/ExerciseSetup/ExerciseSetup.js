import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../../State/Session/usePlan';
import Page from '../Page';
import Rows from '../Rows';
import StartButton from '../StartButton';
import Preview from './Components/Preview';
import { useGroupCount } from './utils/useGroupCount';

/**
 * The frame of the scale and random-note setup screens: the exercise in
 * notation, the form under it, and Start pinned at the bottom.
 *
 * @param {object} props.exercise The same object until a choice changes.
 * @param {object} props.options What each limited field offers.
 * @param {(change: object) => void} props.choose
 * @param {(form: object) => object[]} props.groupsOf Describes the form's
 *   groups of rows; see utils/sharedRows.js.
 */
export default function ExerciseSetup({ exercise, options, choose, groupsOf }) {
  const { t, i18n } = useTranslation();

  // The form answers a tap first; planning and engraving follow.
  const { plan } = usePlan(useDeferredValue(exercise));

  const groupCount = useGroupCount();

  const { instrument, params } = exercise;
  const { language } = i18n;
  const groups =
    groupCount > 0
      ? groupsOf({ instrument, params, options, choose, t, language })
      : [];

  return (
    <Page footer={<StartButton exercise={exercise} plan={plan} />}>
      <Preview plan={plan} />
      {groups.slice(0, groupCount).map((group) => (
        <Rows key={group.title} {...group} />
      ))}
    </Page>
  );
}
