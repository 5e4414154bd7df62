import { memo } from 'react';

import CardSlice from '../../../../Components/CardSlice';
import Icon from '../../../../Components/Icon';
import SessionRow from '../../../../Components/SessionRow';

/** A session as its slice of the card that the whole list makes. */
function HistoryRow({ session, today, isFirst, isLast, onOpen }) {
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <SessionRow
        session={session}
        today={today}
        onPress={() => onOpen(session.id)}
      >
        <Icon name="chevron-forward" size={18} color="muted" />
      </SessionRow>
    </CardSlice>
  );
}

export default memo(HistoryRow);
