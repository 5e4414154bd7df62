import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecoilState } from 'recoil';

import { toastState } from '../../State/toast';
import { GUTTER, themedStyles } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import Button from '../Button';
import Card from '../Card';
import Label from '../Label';

const SHOWN_MS = 6000;
// Below the tallest header, whose Back button must stay in reach.
const TOP = 60;

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    left: GUTTER,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: GUTTER,
  },
  card: {
    borderColor: colors.accent,
    borderWidth: 1,
    boxShadow: `0 4px 16px ${colors.scrim}`,
    gap: 0,
    maxWidth: 480,
    paddingRight: 4,
    paddingVertical: 4,
    width: '100%',
  },
  line: { alignItems: 'center', flexDirection: 'row' },
  message: { flex: 1, paddingVertical: 8 },
  action: { marginBottom: 8, marginRight: 12 },
}));

/** Draws the message of `useToast` under the header, clear of the main action. */
export default function Toast() {
  const { t } = useTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useRecoilState(toastState);

  useEffect(
    function expire() {
      if (toast && !toast.action) {
        const timer = setTimeout(() => setToast(null), SHOWN_MS);
        return () => clearTimeout(timer);
      }
    },
    [toast, setToast],
  );

  if (!toast) {
    return null;
  }

  function act() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <View style={[styles.frame, { top: insets.top + TOP }]}>
      <Card style={styles.card}>
        <View style={styles.line}>
          <Label role="alert" style={styles.message}>
            {toast.message}
          </Label>
          <Button
            iconOnly
            kind="plain"
            icon="close"
            label={t('common.close')}
            onPress={() => setToast(null)}
          />
        </View>
        {toast.action && (
          <Button
            label={toast.action.label}
            style={styles.action}
            onPress={act}
          />
        )}
      </Card>
    </View>
  );
}
