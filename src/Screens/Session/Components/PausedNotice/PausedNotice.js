import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import Label from '../../../../Components/Label';
import { useTexts } from '../../../../Translations/useTexts';

const styles = StyleSheet.create({
  notice: { flexGrow: 1, gap: 6, justifyContent: 'center', padding: 8 },
});

/** Takes the needle's place: why the session paused, and how it goes on. */
export default function PausedNotice({ session }) {
  const { t, format } = useTexts();
  const { plan, trouble, targetIndex } = session;
  const note = format.note(plan.notes[targetIndex].spelling);
  const reason = trouble && t(`session.trouble.${trouble}`);

  useEffect(
    function announceReason() {
      if (reason) {
        AccessibilityInfo.announceForAccessibility(reason);
      }
    },
    [reason],
  );

  return (
    <ScrollView role="alert" contentContainerStyle={styles.notice}>
      <Label centered variant="title">
        {t('session.paused.title')}
      </Label>
      {reason && <Label centered>{reason}</Label>}
      <Label centered color="secondaryText">
        {t(`session.paused.${plan.pacing}`, { note })}
      </Label>
    </ScrollView>
  );
}
