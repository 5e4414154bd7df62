import { useState } from 'react';

import Button from '../../Components/Button';
import Dialog from '../../Components/Dialog';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import TransferDialog from '../../Components/TransferDialog';
import { REPAIRS } from '../../State/Backup/repair';
import { useTransfer } from '../../State/Backup/useTransfer';
import { useTexts } from '../../Translations/useTexts';

/**
 * Stands in for the whole app when the database is damaged.
 * @param {() => void} props.onLaunch Opens the app, repaired or as it is.
 */
export default function Repair({ onLaunch }) {
  const { t } = useTexts();
  const { status, start, dismiss } = useTransfer();
  const [isAsking, setIsAsking] = useState(false);

  function startAfresh() {
    setIsAsking(false);
    start('repair', () => REPAIRS.afresh().then(onLaunch));
  }

  return (
    <Page>
      <Notice
        icon="alert-circle-outline"
        title={t('repair.title')}
        message={t('repair.message')}
      >
        <Button
          kind="main"
          label={t('repair.keep')}
          onPress={() => start('repair', REPAIRS.keep)}
        />
        <Button
          label={t('backup.restore')}
          onPress={() => start('repair', REPAIRS.restore)}
        />
        <Button label={t('repair.afresh')} onPress={() => setIsAsking(true)} />
        <Button kind="plain" label={t('common.retry')} onPress={onLaunch} />
      </Notice>
      {isAsking && (
        <Dialog
          title={t('repair.afreshQuestion')}
          actions={[
            {
              kind: 'destructive',
              label: t('common.start'),
              onPress: startAfresh,
            },
          ]}
          onClose={() => setIsAsking(false)}
        />
      )}
      {status && (
        <TransferDialog
          status={status}
          onClose={status.outcome ? onLaunch : dismiss}
        />
      )}
    </Page>
  );
}
