import { memo, useDeferredValue } from 'react';

import BelowFold from '../../../../Components/BelowFold';
import PathSoFar from '../PathSoFar';
import TendencyMap from '../TendencyMap';
import WeakSpots from '../WeakSpots';

/** What lies under the charts, and follows them when a filter changes. */
function Details({ statistics, ...actions }) {
  const shown = useDeferredValue(statistics);
  return (
    <BelowFold>
      <PathSoFar today={shown.today} />
      <WeakSpots statistics={shown} {...actions} />
      <TendencyMap statistics={shown} {...actions} />
    </BelowFold>
  );
}

export default memo(Details);
