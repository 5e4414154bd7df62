import { useTranslation } from 'react-i18next';

import AdviceCard from '../../../../Components/AdviceCard';
import Button from '../../../../Components/Button';
import {
  isWorthSaving,
  MIN_ABORTED_NOTES,
} from '../../../../Model/Statistics/sessionRules';

/** Why a result is not in the history, with a retry if its save failed. */
export default function NotSaved({ result, save }) {
  const { t } = useTranslation();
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
    </AdviceCard>
  );
}
