import { useHomework } from '../../../State/Routine/useHomework';
import { useTexts } from '../../../Translations/useTexts';

/** The row that pins the scale as it is set up. */
export function useHomeworkRow(exercise) {
  const { t } = useTexts();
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
