import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../Components/Button';
import LoadingState from '../../Components/LoadingState';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import Section from '../../Components/Section';
import { PERIOD_DAYS } from '../../Model/Statistics/periods';
import { useProgress } from '../../State/History/queries';
import { useActiveProfile } from '../../State/profiles';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../Theme';
import { profileLabel } from '../../Translations/profileLabel';
import { useTexts } from '../../Translations/useTexts';
import Charts from './Components/Charts';
import Details from './Components/Details';
import Filters from './Components/Filters';
import HistoryRow from './Components/HistoryRow';
import PathSoFar from './Components/PathSoFar';
import PeriodFigures from './Components/PeriodFigures';

const FIRST_FILTER = { period: 'week', type: null };
const NO_ROWS = [];
const NO_FILTER = { period: 'all', type: null };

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

/** The statistics of the active profile, above its sessions. */
export default function Progress({ navigation }) {
  const { t } = useTexts();
  const [filter, setFilter] = useState(FIRST_FILTER);
  const { statistics, sessions } = useProgress(filter, useIsFocused());
  const profile = useActiveProfile();
  const { data } = statistics;
  const rows = (data?.figures.sessions > 0 && sessions.data) || NO_ROWS;

  const play = useCallback(
    (exercise) => navigation.navigate('Session', { exercise }),
    [navigation],
  );
  const tune = useCallback(() => navigation.navigate('TunerTab'), [navigation]);
  const open = useCallback(
    (sessionId) => navigation.navigate('SessionResult', { sessionId }),
    [navigation],
  );

  function loadMore() {
    if (sessions.hasNextPage && !sessions.isFetching && !sessions.isError) {
      sessions.fetchNextPage();
    }
  }

  const today = data?.today;
  const lastIndex = rows.length - 1;
  const renderSession = useCallback(
    ({ item, index }) => (
      <View style={styles.column}>
        <HistoryRow
          session={item}
          today={today}
          isFirst={index === 0}
          isLast={index === lastIndex}
          onOpen={open}
        />
      </View>
    ),
    [today, lastIndex, open],
  );

  if (!data) {
    return (
      <Page>
        <LoadingState query={statistics} />
      </Page>
    );
  }

  if (!data.hasSessions) {
    return (
      <Page>
        <Notice
          icon="stats-chart-outline"
          title={t('progress.empty.title')}
          message={t('progress.empty.message', {
            profile: profileLabel(profile, t),
          })}
        >
          <Button
            kind="main"
            label={t('progress.empty.start')}
            onPress={() =>
              navigation.navigate('PracticeTab', {
                screen: 'PracticeHome',
                pop: true,
              })
            }
          />
        </Notice>
      </Page>
    );
  }

  const none = data.type
    ? t('progress.noneMatch')
    : t('progress.noneLately', { days: PERIOD_DAYS[data.period] });
  const header = (
    <View style={[styles.column, styles.header]}>
      <Filters filter={filter} onChange={setFilter} />
      {data.figures.sessions === 0 ? (
        <>
          <Notice icon="calendar-outline" title={none}>
            <Button
              label={t('progress.showAll')}
              onPress={() => setFilter(NO_FILTER)}
            />
          </Notice>
          <PathSoFar today={data.today} />
        </>
      ) : (
        <>
          <PeriodFigures statistics={data} />
          <Charts statistics={data} />
          <Details statistics={data} onPlay={play} onTune={tune} />
          <Section title={t('progress.history')} />
        </>
      )}
    </View>
  );

  return (
    <Page scrolls={false}>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={NO_ANCHOR}
        renderItem={renderSession}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.footer}>
            {sessions.isError && <LoadingState query={sessions} />}
          </View>
        }
        onEndReached={loadMore}
      />
    </Page>
  );
}
