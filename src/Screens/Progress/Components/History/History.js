import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import LoadingState from '../../../../Components/LoadingState';
import { useSessions } from '../../../../State/History/queries';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../../../Theme';
import HistoryRow from '../HistoryRow';

const NO_ROWS = [];

// The top must stay in place when a filter changes the rows.
const NO_ANCHOR = { disabled: true };

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    width: '100%',
  },
  header: { gap: GUTTER, paddingBottom: 6, paddingTop: GUTTER },
  footer: { paddingBottom: GUTTER },
});

/** The list of the sessions behind some statistics, under its children. */
export default function History({ statistics, onOpen, children }) {
  const sessions = useSessions(statistics, useIsFocused());
  const rows = (statistics.figures.sessions > 0 && sessions.data) || NO_ROWS;
  const { today } = statistics;
  const lastIndex = rows.length - 1;

  function loadMore() {
    if (sessions.hasNextPage && !sessions.isFetching && !sessions.isError) {
      sessions.fetchNextPage();
    }
  }

  const renderSession = useCallback(
    ({ item, index }) => (
      <View style={styles.column}>
        <HistoryRow
          session={item}
          today={today}
          isFirst={index === 0}
          isLast={index === lastIndex}
          onOpen={onOpen}
        />
      </View>
    ),
    [today, lastIndex, onOpen],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={NO_ANCHOR}
      renderItem={renderSession}
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>{children}</View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {sessions.isError && <LoadingState query={sessions} />}
        </View>
      }
      onEndReached={loadMore}
    />
  );
}
