import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Dialog from '../../../../Components/Dialog';
import FingerboardDiagram from '../../../../Components/FingerboardDiagram';
import Label from '../../../../Components/Label';
import Section from '../../../../Components/Section';
import { useSettings } from '../../../../State/settings';
import { stringName } from '../../../../Translations/musicWords';
import { useTexts } from '../../../../Translations/useTexts';
import { describeTendency } from '../../utils/describeTendency';
import { drillOn, needsTuning } from '../../utils/remedies';
import { semitoneOf } from '../../utils/semitoneOf';
import TendencySpot, { MARKS } from '../TendencySpot';

/** The neck is shown this far, which covers first position, until asked for more. */
const FIRST_SEMITONES = 7;

const styles = StyleSheet.create({
  card: { gap: 12 },
  key: { columnGap: 16, flexDirection: 'row', flexWrap: 'wrap' },
});

function idOf({ string, midi }) {
  return `${string} ${midi}`;
}

/** Where on the neck the player is sharp or flat, and a drill for each place. */
function TendencyMap({ statistics, onPlay, onTune }) {
  const { t, format } = useTexts();
  const settings = useSettings();
  const [chosen, setChosen] = useState(null);
  const [isWhole, setIsWhole] = useState(false);
  const { instrument, tendencies } = statistics;
  if (tendencies.length === 0) {
    return null;
  }

  const semitones = tendencies.map((spot) => semitoneOf(spot, instrument));
  const highest = Math.max(...semitones);
  const hasLowNotes = Math.min(...semitones) <= FIRST_SEMITONES;
  const isCut = !isWhole && hasLowNotes && highest > FIRST_SEMITONES;
  const lastSemitone = isCut ? FIRST_SEMITONES : Math.max(1, highest);
  const byId = new Map(tendencies.map((spot) => [idOf(spot), spot]));

  function remedy() {
    const isTuning = needsTuning(chosen, instrument);
    return {
      icon: isTuning ? 'speedometer-outline' : 'play',
      label: t(isTuning ? 'advice.openTuner' : 'advice.practise'),
      onPress() {
        setChosen(null);
        if (isTuning) {
          onTune();
        } else {
          onPlay(drillOn(chosen, settings));
        }
      },
    };
  }

  function renderSpot(place) {
    const spot = byId.get(idOf(place));
    return (
      spot && (
        <TendencySpot
          spot={spot}
          instrument={instrument}
          onPress={() => setChosen(spot)}
        />
      )
    );
  }

  return (
    <Section title={t('progress.map.title')} note={t('progress.map.hint')}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.key}>
          {Object.entries(MARKS).map(([tendency, { sign, color }]) => (
            <Label key={tendency} variant="caption" color={color}>
              {`${sign} ${t(`progress.map.${tendency}`)}`}
            </Label>
          ))}
        </View>
        <FingerboardDiagram
          instrument={instrument}
          lastSemitone={lastSemitone}
          renderSpot={renderSpot}
        />
        {isCut && (
          <Button
            kind="plain"
            icon="chevron-down"
            label={t('progress.map.more')}
            onPress={() => setIsWhole(true)}
          />
        )}
      </Card>
      {chosen && (
        <Dialog
          title={`${format.note(chosen.spelling)} · ${stringName(instrument, chosen.string, t, format.language)}`}
          message={`${t('progress.map.tries', { count: chosen.tries, number: format.number(chosen.tries) })} · ${describeTendency(chosen, t, format)}`}
          actions={[remedy()]}
          closeLabel={t('common.close')}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
}

export default memo(TendencyMap);
