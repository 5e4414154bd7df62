import { StyleSheet } from 'react-native';

import { GUTTER } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import Button from '../Button';
import Notice from '../Notice';
import Spinner from '../Spinner';

const styles = StyleSheet.create({ spinner: { padding: 2 * GUTTER } });

/** Stands in for the data of a query that is loading or has failed. */
export default function LoadingState({ query }) {
  const { t } = useTexts();
  if (!query.isError) {
    return <Spinner label={t('progress.loading')} style={styles.spinner} />;
  }
  return (
    <Notice icon="alert-circle-outline" title={t('progress.notLoaded')}>
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </Notice>
  );
}
