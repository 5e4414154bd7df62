import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../Components/Button';
import Icon from '../../Components/Icon';
import LoadingState from '../../Components/LoadingState';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import Separator from '../../Components/Rows/Separator';
import Section from '../../Components/Section';
import SessionRow from '../../Components/SessionRow';
import { useProgress } from '../../State/History/queries';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, themedStyles } from '../../Theme';
import Charts from './Components/Charts';
import Filters from './Components/Filters';
import PeriodFigures from './Components/PeriodFigures';
import TendencyMap from './Components/TendencyMap';
import WeakSpots from './Components/WeakSpots';

const FIRST_FILTER = { period: 'week', type: null };
const NO_FILTER = { period: 'all', type: null };

// The top must stay in place when a filter changes the rows.
const NO_ANCHOR = { disabled: true };

const useStyles = themedStyles((colors) => ({
  column: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    width: '100%',
  },
  header: { gap: GUTTER, paddingBottom: 6, paddingTop: GUTTER },
  footer: { paddingBottom: GUTTER },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));

/** The statistics of the current instrument, above its sessions. */
export default function Progress({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [filter, setFilter] = useState(FIRST_FILTER);
  const { statistics, sessions } = useProgress(filter, useIsFocused());
  const { data } = statistics;
  const rows = sessions.data ?? [];

  function play(exercise) {
    navigation.navigate('Session', { exercise });
  }

  function tune() {
    navigation.navigate('TunerTab');
  }

  function loadMore() {
    if (sessions.hasNextPage && !sessions.isFetching && !sessions.isError) {
      sessions.fetchNextPage();
    }
  }

  function renderSession({ item, index }) {
    const isLast = index === rows.length - 1;
    return (
      <View style={styles.column}>
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            isLast && styles.last,
          ]}
        >
          <SessionRow
            session={item}
            onPress={() =>
              navigation.navigate('SessionResult', { sessionId: item.id })
            }
          >
            <Icon name="chevron-forward" size={18} color="muted" />
          </SessionRow>
          {!isLast && <Separator />}
        </View>
      </View>
    );
  }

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
            instrument: t(`common.instruments.${data.instrument}`),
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

  const header = (
    <View style={[styles.column, styles.header]}>
      <Filters filter={filter} onChange={setFilter} />
      {data.figures.sessions === 0 ? (
        <Notice icon="calendar-outline" title={t('progress.noneMatch')}>
          <Button
            label={t('progress.showAll')}
            onPress={() => setFilter(NO_FILTER)}
          />
        </Notice>
      ) : (
        <>
          <PeriodFigures statistics={data} />
          <Charts statistics={data} />
          <WeakSpots statistics={data} onPlay={play} onTune={tune} />
          <TendencyMap
            key={data.instrument}
            statistics={data}
            onPlay={play}
            onTune={tune}
          />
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
