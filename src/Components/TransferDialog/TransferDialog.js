import KeepAwake from '../../Device/KeepAwake';
import { useTexts } from '../../Translations/useTexts';
import Dialog from '../Dialog';
import Label from '../Label';
import ProgressBar from '../ProgressBar';

const RESTORING = {
  busy: 'restoring',
  done: 'restored',
  failed: 'notRestored',
};
const TEXTS = {
  save: { busy: 'saving', done: 'saved', failed: 'notSaved', counts: 'holds' },
  restore: { ...RESTORING, counts: 'added' },
  repair: { ...RESTORING, counts: 'holds' },
};

/** The `status` of `useTransfer`: its progress, then how it ended. */
export default function TransferDialog({ status, onClose }) {
  const { t, format } = useTexts();
  const { kind, percent, outcome, cause, leftOut, goOn } = status;
  const text = (name, values) => t(`backup.${TEXTS[kind][name]}`, values);

  if (goOn) {
    return (
      <Dialog
        title={t('backup.damaged')}
        actions={[{ label: t('repair.keep'), onPress: goOn }]}
        onClose={onClose}
      >
        <Label role="alert">
          {t('backup.damagedNote', { leftOut: format.number(leftOut) })}
        </Label>
      </Dialog>
    );
  }
  if (percent !== undefined) {
    return (
      <Dialog title={text('busy')} onClose={onClose}>
        <ProgressBar label={text('busy')} percent={percent} />
        <KeepAwake />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={text(outcome ? 'done' : 'failed')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Label role="alert">
        {outcome
          ? text('counts', {
              sessions: format.number(outcome.sessions),
              pieces: format.number(outcome.pieces),
            })
          : t(`backup.causes.${cause}`)}
      </Label>
      {outcome?.leftOut > 0 && (
        <Label>
          {t('backup.leftOut', { leftOut: format.number(outcome.leftOut) })}
        </Label>
      )}
    </Dialog>
  );
}
