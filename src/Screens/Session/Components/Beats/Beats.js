import { memo } from 'react';
import { useRecoilValue } from 'recoil';

import BeatLights from '../../../../Components/BeatLights';
import { beatState } from '../../../../State/Session/useSession';

/** The session's beat, which renders nothing else as it changes. */
function Beats({ restingCount }) {
  const now = useRecoilValue(beatState);
  return (
    <BeatLights total={now?.beatsInBar ?? restingCount} beat={now?.beat} />
  );
}

export default memo(Beats);
