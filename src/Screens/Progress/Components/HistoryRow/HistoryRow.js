import { memo } from 'react';
import { View } from 'react-native';

import Icon from '../../../../Components/Icon';
import Separator from '../../../../Components/Rows/Separator';
import SessionRow from '../../../../Components/SessionRow';
import { RADIUS, themedStyles } from '../../../../Theme';

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));

/** A session as its slice of the card that the whole list makes. */
function HistoryRow({ session, today, isFirst, isLast, onOpen }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <SessionRow
        session={session}
        today={today}
        onPress={() => onOpen(session.id)}
      >
        <Icon name="chevron-forward" size={18} color="muted" />
      </SessionRow>
      {!isLast && <Separator />}
    </View>
  );
}

export default memo(HistoryRow);
