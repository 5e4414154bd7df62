import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../Components/Card';
import Label from '../../../../Components/Label';
import Page from '../../../../Components/Page';
import Rows from '../../../../Components/Rows';
import Separator from '../../../../Components/Rows/Separator';
import TextRow from '../../../../Components/Rows/TextRow';
import { Staff } from '../../../../Components/Staff';
import StartButton, { useRepeatRow } from '../../../../Components/StartButton';
import { linesFor } from '../../../../Model/Pieces/lines';
import { pieceExercise } from '../../../../Model/Pieces/pieceExercise';
import { pieceMinutes } from '../../../../Model/Pieces/planPiece';
import { sharedBars } from '../../../../Model/Pieces/timeline';
import { usePlan } from '../../../../State/Session/usePlan';
import { useSetting } from '../../../../State/settings';
import { useChoices } from '../../../../State/Setup/useChoices';
import { GUTTER } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import { pieceRows } from '../../utils/pieceRows';

// The whole session's sound is rendered ahead into one file.
const MAX_MINUTES = 30;

const styles = StyleSheet.create({
  text: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 12 },
});

/** Chooses the part, bars and tempo of a piece, and starts it. */
export default function PieceForm({ piece, type }) {
  const { t } = useTexts();
  const instrument = useSetting('instrument');
  const tuning = useSetting('tuning');
  const [choices, choose] = useChoices(`${type}.${instrument}.${piece.id}`);
  const lines = useMemo(() => linesFor(piece, instrument), [piece, instrument]);
  const bars = useMemo(() => sharedBars(piece), [piece]);
  const exercise = useMemo(
    () =>
      pieceExercise(piece, type, instrument, {
        ...choices,
        ...lines[choices.line],
        tuning,
      }),
    [piece, type, instrument, choices, lines, tuning],
  );

  const isTooLong = pieceMinutes(piece, exercise.params) > MAX_MINUTES;
  const { plan, problem } = usePlan(isTooLong ? null : exercise);

  const isPlayable = !isTooLong && !problem;
  const unscored = plan?.unscored.length ?? 0;
  const isOrchestra = type === 'orchestra';
  const { shift, isWhole } = exercise.params;
  const notes = [
    shift !== 0 &&
      t(`pieces.moved.${shift > 0 ? 'up' : 'down'}`, {
        semitones: Math.abs(shift),
      }),
    unscored > 0 && t('pieces.unscored', { count: unscored }),
    !isWhole && t('pieces.noBest'),
  ];
  const repeatRow = useRepeatRow();
  const rows = pieceRows({
    piece,
    lines,
    bars,
    params: exercise.params,
    plan,
    choose,
    t,
  });

  return (
    <Page
      footer={
        <>
          {!isPlayable && (
            <Label role="alert" variant="caption" color="off">
              {isTooLong
                ? t('pieces.tooLong', { minutes: MAX_MINUTES })
                : t('pieces.nothingToScore')}
            </Label>
          )}
          <StartButton exercise={exercise} plan={isPlayable ? plan : null} />
        </>
      }
    >
      <Card flush>
        <View style={styles.text}>
          <Label role="heading" aria-level={2} variant="heading">
            {piece.title}
          </Label>
          {Boolean(piece.composer) && (
            <Label variant="caption" color="secondaryText">
              {piece.composer}
            </Label>
          )}
        </View>
        {/* Orchestra mode is sight-reading, so it shows no music ahead. */}
        {isOrchestra ? (
          <>
            <Separator />
            <TextRow
              icon="headset-outline"
              label={t('pieces.headphones')}
              detail={t('pieces.orchestraNote')}
            />
          </>
        ) : (
          plan && <Staff score={plan.score} />
        )}
      </Card>
      <Rows rows={rows} note={notes.filter(Boolean).join('\n')} />
      <Rows rows={[repeatRow]} />
    </Page>
  );
}
