import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Dialog from '../../../../Components/Dialog';
import Rows from '../../../../Components/Rows';
import { useToast } from '../../../../State/toast';
import { useDeletePracticeData } from '../../../../State/useDeletePracticeData';

/** Deletes all practice data, after a confirmation. */
export default function DataRows() {
  const { t } = useTranslation();
  const toast = useToast();
  const deletion = useDeletePracticeData();
  const [isAsking, setIsAsking] = useState(false);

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
    </>
  );
}
