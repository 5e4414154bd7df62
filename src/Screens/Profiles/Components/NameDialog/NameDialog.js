import { useState } from 'react';

import Dialog from '../../../../Components/Dialog';
import Label from '../../../../Components/Label';
import TextField from '../../../../Components/TextField';
import { MAX_NAME_LENGTH } from '../../../../Model/Settings/profiles';
import { useTexts } from '../../../../Translations/useTexts';

/**
 * Asks for a profile's name.
 * @param {object[]} props.taken The profiles whose names it may not have.
 */
export default function NameDialog({
  name: first = '',
  taken,
  onSave,
  children,
  ...rest
}) {
  const { t } = useTexts();
  const [text, setText] = useState(first);
  const [problem, setProblem] = useState(null);

  function save() {
    const name = text.trim().slice(0, MAX_NAME_LENGTH);
    if (name === '') {
      setProblem(t('profiles.nameNeeded'));
    } else if (
      taken.some((other) => other.name.toLowerCase() === name.toLowerCase())
    ) {
      setProblem(t('profiles.nameTaken'));
    } else {
      onSave(name);
    }
  }

  function change(typed) {
    setText(typed);
    setProblem(null);
  }

  return (
    <Dialog actions={[{ label: t('profiles.save'), onPress: save }]} {...rest}>
      <Label variant="caption" color="secondaryText">
        {t('profiles.name')}
      </Label>
      <TextField
        autoFocus
        autoCapitalize="words"
        label={t('profiles.name')}
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={change}
        onSubmitEditing={save}
      />
      {problem && (
        <Label role="alert" variant="caption" color="off">
          {problem}
        </Label>
      )}
      {children}
    </Dialog>
  );
}
