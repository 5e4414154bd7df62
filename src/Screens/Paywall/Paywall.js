import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import Button from '../../Components/Button';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import Spinner from '../../Components/Spinner';
import { useLegalRows } from '../../Components/useLegalRows';
import { isStandIn } from '../../Device/billing';
import { useIsPro, useProducts, useBilling } from '../../State/Pro';
import { useTexts } from '../../Translations/useTexts';

const BENEFITS = [
  { name: 'import', icon: 'document-attach-outline' },
  { name: 'parts', icon: 'musical-notes-outline' },
  { name: 'scores', icon: 'stats-chart-outline' },
];

/** What PRO gives and costs. It closes once the player has PRO. */
export default function Paywall({ navigation }) {
  const { t } = useTexts();
  const products = useProducts();
  const { waitingFor, buy, restore } = useBilling();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const legalRows = useLegalRows();

  useEffect(
    function returnWithPro() {
      if (isPro && isFocused) {
        navigation.goBack();
      }
    },
    [isPro, isFocused, navigation],
  );

  return (
    <Page>
      <Label role="heading" aria-level={2} variant="title" centered>
        {t('pro.headline')}
      </Label>
      <Rows
        note={t('pro.restIsFree')}
        rows={BENEFITS.map(({ name, icon }) => ({
          kind: 'text',
          icon,
          label: t(`pro.benefits.${name}`),
        }))}
      />
      {products.isFetching && <Spinner label={t('pro.loading')} />}
      {products.isError && !products.isFetching && (
        <Button label={t('pro.loadAgain')} onPress={() => products.refetch()} />
      )}
      {products.data?.map(({ productId, price, period }) => (
        <Button
          key={productId}
          kind="main"
          label={t(`pro.buy.${period}`, { price })}
          busy={waitingFor === productId}
          disabled={waitingFor !== null}
          onPress={() => buy(productId)}
        />
      ))}
      <Button
        kind="plain"
        label={t('pro.restore')}
        busy={waitingFor === 'restore'}
        disabled={waitingFor !== null}
        onPress={restore}
      />
      <Label variant="caption" color="secondaryText" centered>
        {t(isStandIn ? 'pro.nothingCharged' : 'pro.terms')}
      </Label>
      <Rows rows={legalRows} />
    </Page>
  );
}
