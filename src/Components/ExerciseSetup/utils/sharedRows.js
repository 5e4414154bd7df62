import { keysOf } from '../../../Model/Music/keys';
import { noteName } from '../../../Model/Music/noteNames';
import { LIMITS } from '../../../Model/Settings/limits';
import { modeName } from '../../../Translations/musicWords';

/**
 * What the rows of a setup screen are described from.
 *
 * @typedef {object} Form
 * @property {string} instrument
 * @property {object} params The exercise's parameters as they stand.
 * @property {object} options What each limited field offers.
 * @property {(change: object) => void} choose
 * @property {Function} t
 * @property {string} language
 */

/** The props that tie a row to the parameter `name`. */
export function field({ params, choose, t }, name, label = t(`setup.${name}`)) {
  return {
    id: name,
    label,
    value: params[name],
    onChange: (value) => choose({ [name]: value }),
  };
}

/** A field's options as a row takes them, with those ruled out disabled. */
export function labelled(options, labelOf) {
  return options.map((option) => ({
    value: option.value,
    label: labelOf(option),
    disabled: Boolean(option.reason),
  }));
}

/** A row that has no effect at present: in its place, but grey and fixed. */
export function disabledRow({ id, label }, value, reason) {
  return {
    kind: 'text',
    id,
    label,
    value,
    detail: reason,
    color: 'secondaryText',
    accessible: true,
    'aria-disabled': true,
  };
}

function chosenLabel({ options, value }) {
  return options.find((option) => option.value === value).label;
}

export function keyRow(form) {
  return {
    kind: 'picker',
    ...field(form, 'key'),
    options: keysOf(form.params.mode).map((key) => ({
      value: key,
      label: noteName(key, form.language),
    })),
  };
}

export function modeRow(form, modes) {
  return {
    kind: 'picker',
    ...field(form, 'mode'),
    options: modes.map((mode) => ({
      value: mode,
      label: modeName(mode, form.t),
    })),
  };
}

/**
 * The group that chooses between waiting and keeping time.
 * @param {{rows: object[], note: string}} [timed] More that matters at a tempo.
 */
export function paceGroup(form, timed = { rows: [] }) {
  const { params, choose, t } = form;
  const isWaiting = params.pacing === 'waiting';
  const waiting = {
    kind: 'switch',
    label: t('music.exercise.waiting'),
    detail: t('setup.waitingOn'),
    value: isWaiting,
    onChange: (isOn) => choose({ pacing: isOn ? 'waiting' : 'timed' }),
  };
  const unit = t('common.units.bpm');
  const tempo = {
    kind: 'number',
    ...field(form, 'bpm', t('common.tempo')),
    unit,
    limit: LIMITS.bpm,
  };
  const metronome = {
    kind: 'switch',
    ...field(form, 'metronome'),
    detail: params.metronome ? undefined : t('setup.countInOnly'),
  };
  const rows = isWaiting
    ? [
        disabledRow(metronome, t('setup.off')),
        disabledRow(tempo, `${params.bpm} ${unit}`),
        ...timed.rows.map((row) => disabledRow(row, chosenLabel(row))),
      ]
    : [metronome, tempo, ...timed.rows];
  return {
    title: t('setup.pace'),
    note: isWaiting ? t('setup.waitingNote') : timed.note,
    rows: [waiting, ...rows],
  };
}
