import Button from '../../../../Components/Button';
import Rows from '../../../../Components/Rows';
import { useHomework } from '../../../../State/Routine/useHomework';
import { useSetting } from '../../../../State/settings';
import { describeExercise } from '../../../../Translations/describeExercise';
import { useTexts } from '../../../../Translations/useTexts';

/** The pinned scales, if there are any, each with a button to remove it. */
export default function Homework() {
  const { t, language } = useTexts();
  const instrument = useSetting('instrument');
  const { homework, remove } = useHomework();

  function rowOf(params) {
    const exercise = { type: 'scale', instrument, params };
    const { title, detail } = describeExercise(exercise, t, language);
    const children = (
      <Button
        iconOnly
        kind="plain"
        icon="close"
        label={t('routine.homework.remove', { name: title })}
        onPress={() => remove(exercise)}
      />
    );
    return { kind: 'text', id: title + detail, label: title, detail, children };
  }

  return (
    homework.length > 0 && (
      <Rows title={t('routine.roles.homework')} rows={homework.map(rowOf)} />
    )
  );
}
