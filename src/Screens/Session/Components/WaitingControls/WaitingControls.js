import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import { useTonePlayer } from '../../../../State/Sound/useTonePlayer';
import { useTexts } from '../../../../Translations/useTexts';
import { SessionContext } from '../../utils/sessionContext';
import { useScreenShape } from '../../utils/useScreenShape';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});

/** Lets a player who is stuck hear the target, or move on without it. */
export default function WaitingControls() {
  const { t } = useTexts();
  const { isSideways, hasLargeText } = useScreenShape();
  const { playMidi, stop } = useTonePlayer();
  const { plan, phase, targetIndex, isTonePlaying, controls } =
    useContext(SessionContext);

  useEffect(
    function endToneWithItsNote() {
      return () => {
        stop();
        controls.setTonePlaying(false);
      };
    },
    [stop, controls, phase, targetIndex],
  );

  async function hearTarget() {
    const onEnd = () => controls.setTonePlaying(false);
    controls.setTonePlaying(true);
    const midi = plan.notes[targetIndex].targetCents / 100;
    if ((await playMidi(midi, { onEnd })) === null) {
      onEnd();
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
        disabled={shared.disabled || isTonePlaying}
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
