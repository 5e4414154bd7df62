import { useState } from 'react';

import Dialog from '../../../../Components/Dialog';
import Rows from '../../../../Components/Rows';
import TransferDialog from '../../../../Components/TransferDialog';
import { useBackup } from '../../../../State/Backup/useBackup';
import { useRepair } from '../../../../State/Backup/useOfferRepair';
import { useToast } from '../../../../State/toast';
import { useDeletePracticeData } from '../../../../State/useDeletePracticeData';
import { useTexts } from '../../../../Translations/useTexts';

/** Saves, restores or, after a question, deletes all practice data. */
export default function DataRows() {
  const { t } = useTexts();
  const toast = useToast();
  const { transfer, save, restore } = useBackup();
  const repair = useRepair();
  const deletion = useDeletePracticeData();
  const [isAsking, setIsAsking] = useState(false);

  function action(label, onPress) {
    return {
      kind: 'link',
      label,
      color: 'accent',
      trailingIcon: null,
      disabled: deletion.isPending,
      onPress,
    };
  }

  function confirm() {
    setIsAsking(false);
    deletion.mutate(undefined, {
      onSuccess: () => toast(t('settings.deleted')),
      onError: () => toast(t('settings.notDeleted')),
    });
  }

  return (
    <>
      <Rows
        title={t('settings.data')}
        note={t('settings.dataNote')}
        rows={[
          repair && action(t('repair.open'), repair),
          action(t('backup.save'), save),
          action(t('backup.restore'), restore),
          {
            kind: 'link',
            label: t('settings.deleteAll'),
            color: 'off',
            trailingIcon: null,
            busy: deletion.isPending,
            onPress: () => setIsAsking(true),
          },
        ]}
      />
      {isAsking && (
        <Dialog
          title={t('settings.deleteQuestion')}
          message={t('settings.deleteWarning')}
          onDelete={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
      {transfer.status && (
        <TransferDialog status={transfer.status} onClose={transfer.dismiss} />
      )}
    </>
  );
}
