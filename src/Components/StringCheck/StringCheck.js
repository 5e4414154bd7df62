import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import KeepAwake from '../../Device/KeepAwake';
import { inTuneLimit } from '../../Model/Tuner/createStringCheck';
import { useMicrophonePermission } from '../../State/Microphone/useMicrophonePermission';
import { useSetting } from '../../State/settings';
import { useTuner } from '../../State/Tuner/useTuner';
import { GUTTER } from '../../Theme';
import { stringName } from '../../Translations/musicWords';
import { useTexts } from '../../Translations/useTexts';
import Button from '../Button';
import Card from '../Card';
import Needle from '../Needle';
import Notice from '../Notice';
import PermissionCard from '../PermissionCard';
import Guidance from './Components/Guidance';
import OpenStrings from './Components/OpenStrings';

const styles = StyleSheet.create({
  upright: { flexGrow: 1, gap: GUTTER },
  sideways: { flexDirection: 'row', flexGrow: 1, gap: GUTTER },
  column: { gap: GUTTER },
  half: { flex: 1 },
  main: { flexGrow: 1 },
  meter: { flexGrow: 1, padding: 4 },
  tall: { minHeight: 220 },
});

/** The height that is in view on a page, between its bars if it has any. */
function useRoom() {
  const { top, bottom } = useSafeAreaInsets();
  const above = Math.max(useContext(HeaderHeightContext) ?? 0, top);
  // The tab bar is as tall as the header under the status bar.
  const below = above - top + bottom;
  return useWindowDimensions().height - above - below - 2 * GUTTER;
}

/**
 * Checks the open strings hands-free: the needle, and a tick for each string
 * that is held in tune. It fills a `Page`, and `todaysTuning` has what it heard.
 * @param {boolean} [props.isChromatic] Measures against the nearest note, and
 *   ticks nothing.
 * @param {React.ReactNode} [props.children] Goes under the strings.
 */
export default function StringCheck({ isChromatic, children }) {
  const { t, language } = useTexts();
  const instrument = useSetting('instrument');
  const toleranceCents = useSetting('toleranceCents');
  const permission = useMicrophonePermission();
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;

  function adviceFor({ state, soundsLike }) {
    if (soundsLike !== null) {
      const string = stringName(instrument, soundsLike, t, language);
      return t('tuner.action.otherString', { string });
    }
    return state === 'inTune' ? null : t(`tuner.action.${state}`);
  }

  const tuner = useTuner({ permission, isChromatic, adviceFor });
  const { trouble } = tuner;
  // Sideways, the rows beside the needle may be taller than the screen.
  const maxHeight = useRoom();
  const size = isSideways && !trouble ? { maxHeight } : styles.tall;

  const meter = trouble ? (
    <Notice
      title={t('tuner.notListening')}
      message={t(`session.trouble.${trouble}`)}
    >
      <Button label={t('common.retry')} onPress={tuner.retry} />
    </Notice>
  ) : (
    <>
      {!isChromatic && <Guidance tuner={tuner} instrument={instrument} />}
      <Needle
        meter={tuner.meter}
        toleranceCents={toleranceCents}
        inTuneCents={isChromatic ? undefined : inTuneLimit(toleranceCents)}
      />
    </>
  );

  return (
    <View style={isSideways ? styles.sideways : styles.upright}>
      <View style={isSideways ? styles.half : styles.main}>
        {permission.isMissing ? (
          <PermissionCard permission={permission} />
        ) : (
          <Card flush style={[styles.meter, size]}>
            {meter}
          </Card>
        )}
      </View>
      <View style={[styles.column, isSideways && styles.half]}>
        <OpenStrings
          instrument={instrument}
          ticks={tuner.ticks}
          chosen={isChromatic ? null : tuner.chosen}
          note={!isChromatic && t('tuner.tapAnother')}
          onPick={tuner.pickString}
        />
        {children}
      </View>
      {tuner.isListening && <KeepAwake />}
    </View>
  );
}
