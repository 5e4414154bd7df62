import { useContext } from 'react';

import { ScrollingStaff } from '../../../../Components/Staff';
import { SessionContext } from '../../utils/sessionContext';

const NO_MARKS = [];

/** The session's staff. By ear, it shows no marks. */
export default function Music() {
  const { plan, position, targetIndex, results } = useContext(SessionContext);
  return (
    <ScrollingStaff
      plan={plan}
      position={position}
      targetIndex={targetIndex}
      verdicts={plan.exercise.params.byEar ? NO_MARKS : results}
    />
  );
}
