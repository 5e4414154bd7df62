import { findLine } from '../../../Model/Pieces/lines';
import { partOfLine } from '../../../Model/Pieces/partOfLine';
import { TEMPO_PCT } from '../../../Model/Pieces/pieceExercise';
import { partName } from '../../../Translations/partName';

function partRow({ piece, lines, params, choose, t }) {
  const label = t('pieces.part');
  if (lines.length === 1) {
    return (
      params.part && { kind: 'text', label, value: partName(params.part, t) }
    );
  }
  return {
    kind: 'picker',
    label,
    options: lines.map((line, value) => ({
      value,
      label: partName(partOfLine(piece, line, lines), t),
    })),
    value: lines.indexOf(findLine(lines, params)),
    onChange: (line) => choose({ line }),
  };
}

function barRows({ bars, params: { barFrom, barTo }, choose, t }) {
  const max = bars[bars.length - 1].number;
  return [
    {
      kind: 'number',
      label: t('pieces.barFrom'),
      limit: { min: bars[0].number, max, step: 1 },
      value: barFrom,
      onChange: (from) => choose({ barFrom: from }),
    },
    {
      kind: 'number',
      label: t('pieces.barTo'),
      limit: { min: barFrom, max, step: 1 },
      value: barTo,
      onChange: (to) => choose({ barTo: to }),
    },
  ];
}

/** The rows of the form, from the `params` of the exercise as it stands. */
export function pieceRows(form) {
  const { params, plan, choose, t } = form;
  return [
    partRow(form),
    {
      kind: 'number',
      label: t('common.tempo'),
      unit: t('pieces.tempoUnit', { bpm: params.bpm }),
      detail:
        plan && t('pieces.clicksInBar', { clicks: plan.beats[0]?.beatsInBar }),
      limit: TEMPO_PCT,
      value: params.tempoPct,
      onChange: (tempoPct) => choose({ tempoPct }),
    },
    ...barRows(form),
    {
      kind: 'switch',
      label: t('setup.metronome'),
      value: params.metronome,
      onChange: (metronome) => choose({ metronome }),
    },
  ];
}
