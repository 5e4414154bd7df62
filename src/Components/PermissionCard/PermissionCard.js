import { CAN_OPEN_SETTINGS, openSettings } from '../../Device/permissions';
import { useTexts } from '../../Translations/useTexts';
import Button from '../Button';
import Card from '../Card';
import Label from '../Label';
import Notice from '../Notice';

/**
 * Stands in for whatever needs the microphone while it isn't allowed.
 * @param {Object} props.permission From `useMicrophonePermission`.
 */
export default function PermissionCard({ permission }) {
  const { t } = useTexts();
  // A browser has no settings to open, but takes a changed mind at any time.
  const canAsk = permission.status === 'denied' || !CAN_OPEN_SETTINGS;
  return (
    <Card role="alert">
      <Notice
        icon="mic-off-outline"
        title={t('tuner.permission.title')}
        message={t('tuner.permission.message')}
      >
        {canAsk && (
          <Button
            kind="main"
            label={t('common.continue')}
            onPress={permission.request}
          />
        )}
        {CAN_OPEN_SETTINGS ? (
          <Button
            kind={canAsk ? undefined : 'main'}
            label={t('tuner.permission.openSettings')}
            onPress={openSettings}
          />
        ) : (
          <Label centered variant="caption" color="secondaryText">
            {t('tuner.permission.inBrowser')}
          </Label>
        )}
      </Notice>
    </Card>
  );
}
