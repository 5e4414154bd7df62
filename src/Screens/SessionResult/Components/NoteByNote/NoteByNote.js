import { Fragment, useCallback, useState } from 'react';

import BelowFold from '../../../../Components/BelowFold';
import Card from '../../../../Components/Card';
import Separator from '../../../../Components/Rows/Separator';
import Section from '../../../../Components/Section';
import { wasHeard } from '../../../../Model/Statistics/sessionRules';
import { worstNotes } from '../../../../Model/Statistics/worstNotes';
import { useTonePlayer } from '../../../../State/Sound/useTonePlayer';
import { useTexts } from '../../../../Translations/useTexts';
import { targetHzOf } from '../../utils/describeNote';
import CentsChart from '../CentsChart';
import Contour from '../Contour';
import NoteRow from '../NoteRow';

const TONE_MS = 900;

/** The chart of all notes and the list of the worst. A tap on one plays it. */
export default function NoteByNote({ result }) {
  const { t } = useTexts();
  const { playHz } = useTonePlayer();
  const worst = wasHeard(result) ? worstNotes(result.notes) : [];
  const [chosen, setChosen] = useState(worst[0] ?? result.notes[0]);

  const choose = useCallback(
    function showAndPlay(note) {
      const targetHz = targetHzOf(note, result);
      setChosen(note);
      playHz([targetHz, note.detectedHz].filter(Boolean), { noteMs: TONE_MS });
    },
    [playHz, result],
  );

  return (
    <>
      <Section title={t('result.chart.title')} note={t('result.chart.hint')}>
        <Card flush>
          <CentsChart result={result} chosen={chosen} onChoose={choose} />
          <BelowFold>
            <Separator />
            <NoteRow inFull note={chosen} result={result} onPress={choose} />
            {chosen.contour?.length > 1 && (
              <Contour
                contour={chosen.contour}
                toleranceCents={result.toleranceCents}
              />
            )}
          </BelowFold>
        </Card>
      </Section>
      {worst.length > 0 && (
        <BelowFold>
          <Section title={t('result.worst')}>
            <Card flush>
              {worst.map((note, place) => (
                <Fragment key={note.index}>
                  {place > 0 && <Separator />}
                  <NoteRow note={note} result={result} onPress={choose} />
                </Fragment>
              ))}
            </Card>
          </Section>
        </BelowFold>
      )}
    </>
  );
}
