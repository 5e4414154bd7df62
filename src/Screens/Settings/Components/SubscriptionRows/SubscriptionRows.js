import { useNavigation } from '@react-navigation/native';

import Rows from '../../../../Components/Rows';
import { ADDRESSES } from '../../../../Device/links';
import { useIsPro, useBilling } from '../../../../State/Pro';
import { useOpenLink } from '../../../../State/useOpenLink';
import { useTexts } from '../../../../Translations/useTexts';

/** Whether the player has PRO, and the ways to get it. */
export default function SubscriptionRows() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { waitingFor, restore } = useBilling();
  const openLink = useOpenLink();
  return (
    <Rows
      title={t('pro.subscription')}
      rows={[
        {
          kind: 'text',
          label: t('pro.status'),
          value: t(isPro ? 'pro.active' : 'pro.free'),
        },
        isPro && {
          kind: 'link',
          label: t('pro.manage'),
          trailingIcon: 'open-outline',
          onPress: () => openLink(ADDRESSES.subscriptions),
        },
        !isPro && {
          kind: 'link',
          label: t('pro.get'),
          color: 'accent',
          onPress: () => navigation.navigate('Paywall'),
        },
        {
          kind: 'link',
          label: t('pro.restore'),
          color: 'accent',
          trailingIcon: null,
          busy: waitingFor !== null,
          onPress: restore,
        },
      ]}
    />
  );
}
