import { useState } from 'react';

import Dialog from '../../Components/Dialog';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import ProfileList from '../../Components/ProfileList';
import Rows from '../../Components/Rows';
import { newProfile } from '../../Model/Settings/profiles';
import {
  useActiveProfile,
  useEditProfile,
  useProfiles,
  useSwitchProfile,
} from '../../State/profiles';
import { profileLabel } from '../../Translations/profileLabel';
import { useTexts } from '../../Translations/useTexts';
import NameDialog from './Components/NameDialog';

/** Switches between profiles, adds one, and renames or deletes the active one. */
export default function Profiles({ navigation }) {
  const { t } = useTexts();
  const active = useActiveProfile();
  const profiles = useProfiles();
  const switchProfile = useSwitchProfile();
  const { renaming, deleting } = useEditProfile();
  const [question, setQuestion] = useState(null);

  function close() {
    setQuestion(null);
    renaming.reset();
    deleting.reset();
  }

  // Settings, behind this screen, has the new player's instrument and level.
  function add(name) {
    switchProfile((all) => newProfile(all, name, active.instrument));
    close();
    navigation.goBack();
  }

  function action(name, color = 'accent') {
    return {
      kind: 'link',
      label: t(`profiles.${name}`),
      color,
      trailingIcon: null,
      onPress: () => setQuestion(name),
    };
  }

  const failure = (renaming.isError || deleting.isError) && (
    <Label role="alert" variant="caption" color="off">
      {t('profiles.notChanged')}
    </Label>
  );

  return (
    <Page>
      <ProfileList title={t('profiles.playing')} note={t('profiles.note')} />
      <Rows
        rows={[
          action('add'),
          action('rename'),
          profiles.length > 1 && action('delete', 'off'),
        ]}
      />
      {question === 'add' && (
        <NameDialog
          title={t('profiles.add')}
          taken={profiles}
          onSave={add}
          onClose={close}
        />
      )}
      {question === 'rename' && (
        <NameDialog
          title={t('profiles.rename')}
          name={active.name}
          taken={profiles.filter(
            ({ profileId, instrument }) =>
              instrument === active.instrument &&
              profileId !== active.profileId,
          )}
          onSave={(name) => renaming.mutate(name, { onSuccess: close })}
          onClose={close}
        >
          {failure}
        </NameDialog>
      )}
      {question === 'delete' && (
        <Dialog
          title={t('profiles.deleteQuestion', {
            profile: profileLabel(active, t),
          })}
          message={t('profiles.deleteWarning')}
          busy={deleting.isPending}
          onDelete={() => deleting.mutate(undefined, { onSuccess: close })}
          onClose={close}
        >
          {failure}
        </Dialog>
      )}
    </Page>
  );
}
