import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, themedStyles } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import Button from '../Button';
import Card from '../Card';
import Label from '../Label';
import TapShield, { shieldTaps } from '../TapShield';

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  centre: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
  },
  card: { gap: 12, maxWidth: 400, width: '100%' },
}));

/**
 * A question over the screen, shown for as long as it is rendered. Where one
 * follows another, change the props of one Dialog: iOS can't present a modal
 * while it is dismissing the last.
 * @param {object[]} [props.actions] Props of the buttons above Cancel.
 * @param {Function} [props.onDelete] Adds a Delete button, which may be `busy`.
 * @param {string} [props.closeLabel] Replaces "Cancel".
 */
export default function Dialog({
  title,
  message,
  actions = [],
  busy,
  closeLabel,
  onDelete,
  onClose,
  children,
}) {
  const { t } = useTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal covers the whole screen, notch and home bar included.
  const clearance = {
    paddingTop: GUTTER + insets.top,
    paddingBottom: GUTTER + insets.bottom,
    paddingLeft: GUTTER + insets.left,
    paddingRight: GUTTER + insets.right,
  };

  useEffect(function shieldOnClosing() {
    return shieldTaps;
  }, []);

  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={[styles.centre, clearance]}
          keyboardShouldPersistTaps="handled"
        >
          <Card style={styles.card}>
            <Label role="heading" aria-level={2} variant="heading">
              {title}
            </Label>
            {Boolean(message) && <Label color="secondaryText">{message}</Label>}
            {children}
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            {onDelete && (
              <Button
                kind="destructive"
                label={t('common.delete')}
                busy={busy}
                onPress={onDelete}
              />
            )}
            <Button
              kind="plain"
              label={closeLabel ?? t('common.cancel')}
              onPress={onClose}
            />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
