import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import AdviceCard from '../../../../Components/AdviceCard';
import Button from '../../../../Components/Button';
import Dialog from '../../../../Components/Dialog';
import {
  isWorthSaving,
  MIN_ABORTED_NOTES,
} from '../../../../Model/Statistics/sessionRules';
import { useTexts } from '../../../../Translations/useTexts';

/**
 * Why a result is not in the history. If its save failed there is a retry, and
 * every way off the screen asks first.
 */
export default function NotSaved({ result, save }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(null);
  usePreventRemove(isWorthSaving(result), ({ data }) => setWayOut(data.action));

  function leave() {
    setWayOut(null);
    navigation.dispatch(wayOut);
  }

  if (!isWorthSaving(result)) {
    return (
      <AdviceCard
        icon="information-circle-outline"
        title={t('result.notSaved')}
        message={t('result.tooShort', { least: MIN_ABORTED_NOTES })}
      />
    );
  }
  return (
    <AdviceCard
      isAlert
      icon="alert-circle"
      color="off"
      title={t(save.isError ? 'result.stillNotSaved' : 'result.notSaved')}
      message={t('result.saveFailed')}
    >
      <Button
        label={t('common.retry')}
        busy={save.isPending}
        onPress={() => save.mutate(result)}
      />
      {wayOut && (
        <Dialog
          title={t('result.leaveUnsaved.question')}
          message={t('result.leaveUnsaved.warning')}
          actions={[
            {
              kind: 'destructive',
              label: t('result.leaveUnsaved.leave'),
              onPress: leave,
            },
          ]}
          onClose={() => setWayOut(null)}
        />
      )}
    </AdviceCard>
  );
}
