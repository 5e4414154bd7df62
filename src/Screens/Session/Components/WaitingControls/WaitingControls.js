import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import { TONE_MS } from '../../../../Model/Sound/toneWav';
import { useTonePlayer } from '../../../../State/Sound/useTonePlayer';
import { useScreenShape } from '../../utils/useScreenShape';

// Covers a late start of playback, and the way from speaker to microphone.
const TONE_MARGIN_MS = 700;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});

/** Lets a player who is stuck hear the target, or move on without it. */
export default function WaitingControls({ session }) {
  const { t } = useTranslation();
  const { isSideways, hasLargeText } = useScreenShape();
  const { playMidi, stop } = useTonePlayer();
  const { plan, phase, targetIndex, controls } = session;

  useEffect(
    function endToneWithItsNote() {
      return stop;
    },
    [stop, phase, targetIndex],
  );

  async function hearTarget() {
    controls.deafen(TONE_MS + TONE_MARGIN_MS);
    const lengthMs = await playMidi(plan.notes[targetIndex].targetCents / 100);
    if (lengthMs !== null) {
      controls.deafen(lengthMs + TONE_MARGIN_MS);
    }
  }

  const shared = {
    iconOnly: isSideways || hasLargeText,
    disabled: phase !== 'playing',
    style: styles.button,
  };
  return (
    <View style={styles.row}>
      <Button
        icon="volume-high"
        label={t('session.hear')}
        onPress={hearTarget}
        {...shared}
      />
      <Button
        icon="play-skip-forward"
        label={t('session.skip')}
        onPress={controls.skip}
        {...shared}
      />
    </View>
  );
}
