import { StyleSheet, View } from 'react-native';

import BelowFold from '../../Components/BelowFold';
import Button from '../../Components/Button';
import LoadingState from '../../Components/LoadingState';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import { useReview, useSaveResult } from '../../State/History/queries';
import { useIsPieceDeleted } from '../../State/Pieces/library';
import { usePreparedRepeat } from '../../State/Session/usePreparedRepeat';
import { useTexts } from '../../Translations/useTexts';
import Advice from './Components/Advice';
import DeleteSession from './Components/DeleteSession';
import NoteByNote from './Components/NoteByNote';
import NotSaved from './Components/NotSaved';
import Summary from './Components/Summary';
import Trend from './Components/Trend';
import { goHome } from './utils/goHome';

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});

/**
 * How a session went and what to do about it. The route has the `sessionId`
 * of a stored session, or the `result` of one that isn't stored.
 */
export default function SessionResult({ navigation, route }) {
  const { t } = useTexts();
  const review = useReview(route.params);
  usePreparedRepeat(review.data?.result.exercise);
  const isGone = useIsPieceDeleted(review.data?.result.exercise);
  const save = useSaveResult();
  const isSaved = Boolean(route.params.sessionId) || save.isSuccess;

  function play(exercise) {
    navigation.replace('Session', { exercise });
  }

  if (isSaved && review.data?.result.notes.length === 0) {
    return (
      <Page>
        <Notice icon="alert-circle-outline" title={t('repair.notesLost')} />
        <DeleteSession
          id={review.data.result.id}
          onDeleted={() => navigation.goBack()}
        />
      </Page>
    );
  }

  if (!review.data) {
    return (
      <Page>
        {review.data === null ? (
          <Notice icon="trash-outline" title={t('result.gone')}>
            <Button
              label={t('common.done')}
              onPress={() => goHome(navigation)}
            />
          </Notice>
        ) : (
          <LoadingState query={review} />
        )}
      </Page>
    );
  }

  const { result, trend, advice } = review.data;
  const hasNotes = result.notes.length > 0;
  const footer = (
    <View style={styles.actions}>
      {!isGone && (
        <Button
          icon="repeat"
          label={t('result.repeat')}
          style={styles.action}
          onPress={() => play(result.exercise)}
        />
      )}
      <Button
        kind="main"
        label={t('common.done')}
        style={styles.action}
        onPress={() => goHome(navigation)}
      />
    </View>
  );

  return (
    <Page footer={footer}>
      {!isSaved && <NotSaved result={result} save={save} />}
      <Summary result={result} />
      {advice && <Advice advice={advice} isPieceGone={isGone} onPlay={play} />}
      {hasNotes && <NoteByNote result={result} />}
      <BelowFold>
        {hasNotes && <Trend result={result} earlier={trend} />}
        {isSaved && (
          <DeleteSession id={result.id} onDeleted={() => navigation.goBack()} />
        )}
      </BelowFold>
    </Page>
  );
}
