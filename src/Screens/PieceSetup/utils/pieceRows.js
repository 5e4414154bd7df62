import { findLine } from '../../../Model/Pieces/lines';
import { TEMPO_PCT } from '../../../Model/Pieces/planPiece';
import { lineLabel } from './lineLabel';

function partRow({ piece, lines, params, choose, t }) {
  const label = t('pieces.part');
  const options = lines.map((line, value) => ({
    value,
    label: lineLabel(piece, line, lines, t),
  }));
  if (lines.length === 1) {
    const isOneOfSeveral = piece.parts.length > 1;
    return isOneOfSeveral && { kind: 'text', label, value: options[0].label };
  }
  return {
    kind: 'picker',
    label,
    options,
    value: lines.indexOf(findLine(lines, params)),
    onChange: (index) => {
      const { partId, staff, voice } = lines[index];
      choose({ partId, staff, voice });
    },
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
      onChange: (from) =>
        choose({ barFrom: from, barTo: Math.max(from, barTo) }),
    },
    {
      kind: 'number',
      label: t('pieces.barTo'),
      limit: { min: barFrom, max, step: 1 },
      value: barTo,
      onChange: (to) => choose({ barFrom, barTo: to }),
    },
  ];
}

/** The rows of the form, from the `params` of the exercise as it stands. */
export function pieceRows(form) {
  const { params, choose, t } = form;
  return [
    partRow(form),
    {
      kind: 'number',
      label: t('common.tempo'),
      unit: t('pieces.tempoUnit', { bpm: params.bpm }),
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
