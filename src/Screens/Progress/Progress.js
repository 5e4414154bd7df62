import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import Button from '../../Components/Button';
import LoadingState from '../../Components/LoadingState';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import Section from '../../Components/Section';
import { PERIOD_DAYS } from '../../Model/Statistics/periods';
import { useProgress } from '../../State/History/queries';
import { useActiveProfile } from '../../State/profiles';
import { profileLabel } from '../../Translations/profileLabel';
import { useTexts } from '../../Translations/useTexts';
import Charts from './Components/Charts';
import Details from './Components/Details';
import Filters from './Components/Filters';
import History from './Components/History';
import PathSoFar from './Components/PathSoFar';
import PeriodFigures from './Components/PeriodFigures';

const FIRST_FILTER = { period: 'week', type: null };
const NO_FILTER = { period: 'all', type: null };

/** The statistics of the active profile, above its sessions. */
export default function Progress({ navigation }) {
  const { t } = useTexts();
  const [filter, setFilter] = useState(FIRST_FILTER);
  const statistics = useProgress(filter, useIsFocused());
  const profile = useActiveProfile();
  const { data } = statistics;

  const play = useCallback(
    (exercise) => navigation.navigate('Session', { exercise }),
    [navigation],
  );
  const tune = useCallback(() => navigation.navigate('TunerTab'), [navigation]);
  const open = useCallback(
    (sessionId) => navigation.navigate('SessionResult', { sessionId }),
    [navigation],
  );

  if (!data) {
    return (
      <Page scrolls={statistics.isError}>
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
  return (
    <Page scrolls={false}>
      <History statistics={data} onOpen={open}>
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
      </History>
    </Page>
  );
}
