import { useTranslation } from 'react-i18next';

import Dialog from '../Dialog';

/** The question before something is deleted. Other props go to `Dialog`. */
export default function DeleteDialog({ busy, onDelete, ...rest }) {
  const { t } = useTranslation();
  const label = t('common.delete');
  return (
    <Dialog
      actions={[{ kind: 'destructive', label, busy, onPress: onDelete }]}
      {...rest}
    />
  );
}
