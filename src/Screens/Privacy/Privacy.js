import Button from '../../Components/Button';
import Card from '../../Components/Card';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import { ADDRESSES } from '../../Device/links';
import { useOpenLink } from '../../State/useOpenLink';
import { useTexts } from '../../Translations/useTexts';

const TOPICS = ['microphone', 'data', 'purchases', 'tracking'];

/** What the app hears, keeps and sends. */
export default function Privacy() {
  const { t } = useTexts();
  const openLink = useOpenLink();
  return (
    <Page isText>
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <Label role="heading" aria-level={2} variant="heading">
            {t(`legal.privacy.${topic}.title`)}
          </Label>
          <Label>{t(`legal.privacy.${topic}.text`)}</Label>
        </Card>
      ))}
      {ADDRESSES.privacy && (
        <Button
          icon="open-outline"
          label={t('legal.policy')}
          onPress={() => openLink(ADDRESSES.privacy)}
        />
      )}
    </Page>
  );
}
