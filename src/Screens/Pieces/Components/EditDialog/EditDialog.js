import { useState } from 'react';

import Dialog from '../../../../Components/Dialog';
import Label from '../../../../Components/Label';
import TextField from '../../../../Components/TextField';
import { MAX_TITLE_LENGTH } from '../../../../Model/Pieces/importedEntry';
import {
  useDeletePiece,
  useRenamePiece,
} from '../../../../State/Pieces/library';
import { useTexts } from '../../../../Translations/useTexts';

/** Renames an imported piece or, after a second question, deletes it. */
export default function EditDialog({ piece, onClose }) {
  const { t } = useTexts();
  const renaming = useRenamePiece();
  const deleting = useDeletePiece();
  const [text, setText] = useState(piece.title);
  const [isAsking, setIsAsking] = useState(false);
  const title = text.trim();

  function rename() {
    if (title) {
      renaming.mutate({ id: piece.id, title }, { onSuccess: onClose });
    }
  }

  const problem =
    ((isAsking ? deleting : renaming).isError && 'pieces.notChanged') ||
    (!isAsking && !title && 'pieces.titleNeeded');
  const alert = problem && (
    <Label role="alert" variant="caption" color="off">
      {t(problem)}
    </Label>
  );

  if (isAsking) {
    return (
      <Dialog
        title={t('pieces.deleteQuestion', { title: piece.title })}
        message={t('pieces.deleteNote')}
        busy={deleting.isPending}
        onDelete={() => deleting.mutate(piece, { onSuccess: onClose })}
        onClose={() => setIsAsking(false)}
      >
        {alert}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('pieces.edit')}
      actions={[
        {
          label: t('pieces.rename'),
          busy: renaming.isPending,
          disabled: !title,
          onPress: rename,
        },
        {
          kind: 'destructive',
          label: t('common.delete'),
          onPress: () => setIsAsking(true),
        },
      ]}
      onClose={onClose}
    >
      <Label variant="caption" color="secondaryText">
        {t('pieces.title')}
      </Label>
      <TextField
        label={t('pieces.title')}
        maxLength={MAX_TITLE_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={rename}
      />
      {alert}
    </Dialog>
  );
}
