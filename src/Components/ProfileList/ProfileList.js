import { useProfiles, useSwitchProfile } from '../../State/profiles';
import { useSetting } from '../../State/settings';
import { profileLabel } from '../../Translations/profileLabel';
import { useTexts } from '../../Translations/useTexts';
import Rows from '../Rows';

/** The profiles, with the active one ticked. A tap switches to one. */
export default function ProfileList({ onChosen, ...rest }) {
  const { t } = useTexts();
  const profiles = useProfiles();
  const activeId = useSetting('profileId');
  const switchProfile = useSwitchProfile();

  function rowOf(profile) {
    const id = profile.profileId;
    return {
      kind: 'link',
      id,
      label: profileLabel(profile, t),
      hint: id === activeId ? t('profiles.playing') : undefined,
      color: id === activeId ? 'accent' : undefined,
      trailingIcon: id === activeId ? 'checkmark' : null,
      onPress() {
        switchProfile((all) => all.find(({ profileId }) => profileId === id));
        onChosen?.();
      },
    };
  }

  return <Rows rows={profiles.map(rowOf)} {...rest} />;
}
