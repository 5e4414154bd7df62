import { useTranslation } from 'react-i18next';

import { useHomework } from '../../../State/Routine/useHomework';

/** The row that pins the scale as it is set up. */
export function useHomeworkRow(exercise) {
  const { t } = useTranslation();
  const { isPinned, hasRoomFor, pin, remove } = useHomework();
  const hasRoom = hasRoomFor(exercise);
  return {
    kind: 'switch',
    label: t('routine.roles.homework'),
    detail: t(hasRoom ? 'routine.homework.about' : 'routine.homework.full'),
    disabled: !hasRoom,
    value: isPinned(exercise),
    onChange: (isOn) => (isOn ? pin : remove)(exercise),
  };
}
