import { useState } from 'react';

import Dialog from '../../../../Components/Dialog';
import ProfileList from '../../../../Components/ProfileList';
import Rows from '../../../../Components/Rows';
import { useActiveProfile, useProfiles } from '../../../../State/profiles';
import { profileLabel } from '../../../../Translations/profileLabel';
import { useTexts } from '../../../../Translations/useTexts';

/** The active profile and the way to another. Nothing for a lone player. */
export default function WhoIsPlaying() {
  const { t } = useTexts();
  const active = useActiveProfile();
  const profiles = useProfiles();
  const [isChoosing, setIsChoosing] = useState(false);
  const close = () => setIsChoosing(false);

  if (profiles.length < 2) {
    return null;
  }
  return (
    <>
      <Rows
        rows={[
          {
            kind: 'link',
            icon: 'person-outline',
            label: profileLabel(active, t),
            hint: t('profiles.playing'),
            trailingIcon: 'chevron-expand',
            onPress: () => setIsChoosing(true),
          },
        ]}
      />
      {isChoosing && (
        <Dialog title={t('profiles.playing')} onClose={close}>
          <ProfileList onChosen={close} />
        </Dialog>
      )}
    </>
  );
}
