import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GUTTER, useTheme } from '../../Theme';
import Button from '../Button';
import Notice from '../Notice';

const styles = StyleSheet.create({ spinner: { padding: 2 * GUTTER } });

/** Stands in for the data of a query that is loading or has failed. */
export default function LoadingState({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.isError) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('progress.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <Notice icon="alert-circle-outline" title={t('progress.notLoaded')}>
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </Notice>
  );
}
