import Button from '../../Components/Button';
import Label from '../../Components/Label';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import { useTexts } from '../../Translations/useTexts';

const EXPLAINED = ['newerVersion', 'inUse'];

/**
 * Stands in for the whole app when it can't go on.
 * @param {string} [props.kind] What to say of an error with no known code.
 */
export default function Failure({ error, kind = 'cannotOpen', onRetry }) {
  const { t } = useTexts();
  const isExplained = EXPLAINED.includes(error.code);
  const text = `common.failure.${isExplained ? error.code : kind}`;
  return (
    <Page>
      <Notice
        icon="alert-circle-outline"
        title={t(`${text}.title`)}
        message={t(`${text}.message`)}
      >
        {!isExplained && (
          <Label selectable centered variant="caption" color="secondaryText">
            {error.message}
          </Label>
        )}
        <Button kind="main" label={t('common.retry')} onPress={onRetry} />
      </Notice>
    </Page>
  );
}
