import { useState } from 'react';

import Button from '../../../../Components/Button';
import Dialog from '../../../../Components/Dialog';
import { useDeleteSession } from '../../../../State/History/queries';
import { useToast } from '../../../../State/toast';
import { useTexts } from '../../../../Translations/useTexts';

/** The button that deletes a session, after a question. */
export default function DeleteSession({ id, onDeleted }) {
  const { t } = useTexts();
  const toast = useToast();
  const deletion = useDeleteSession();
  const [isAsking, setIsAsking] = useState(false);

  function confirm() {
    setIsAsking(false);
    deletion.mutate(id, {
      onSuccess: onDeleted,
      onError: () => toast(t('result.deleteFailed')),
    });
  }

  return (
    <>
      <Button
        kind="destructive"
        icon="trash-outline"
        label={t('result.delete')}
        busy={deletion.isPending}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('result.deleteTitle')}
          message={t('result.deleteMessage')}
          onDelete={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
