import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { keysOf } from '../../../Model/Music/keys';
import { noteName } from '../../../Model/Music/noteNames';
import { TUNINGS } from '../../../Model/Music/tunings';
import { LIMITS } from '../../../Model/Settings/limits';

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

/** A picker for the parameter `name`, whose values are keys under `texts`. */
export function pickerRow(form, name, values, texts) {
  return {
    kind: 'picker',
    ...field(form, name),
    options: values.map((value) => ({
      value,
      label: form.t(`${texts}.${value}`),
    })),
  };
}

/** The group that chooses between waiting and keeping time. */
export function paceGroup(form) {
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
  return {
    title: t('setup.pace'),
    note: isWaiting && t('setup.waitingNote'),
    rows: [
      waiting,
      isWaiting ? disabledRow(tempo, `${params.bpm} ${unit}`) : tempo,
    ],
  };
}

/** What only matters at a tempo: some pickers, and the metronome. */
export function timingGroup(form, pickers, note) {
  const { params, t } = form;
  const title = t('settings.timing');
  const metronome = {
    kind: 'switch',
    ...field(form, 'metronome'),
    detail: params.metronome ? undefined : t('setup.countInOnly'),
  };
  if (params.pacing !== 'waiting') {
    return { title, note, rows: [...pickers, metronome] };
  }
  return {
    title,
    note: t('setup.timedOnly'),
    rows: [
      ...pickers.map((row) => disabledRow(row, chosenLabel(row))),
      disabledRow(metronome, t('setup.off')),
    ],
  };
}

/**
 * The drone, the tuning that goes with it, and playing by ear.
 * @param {string} [whyNoDrone]
 */
export function earGroup(form, whyNoDrone) {
  const { instrument, params, choose, t } = form;
  const hasKey = params.mode !== 'chromatic';
  const drone = {
    kind: 'switch',
    ...field(form, 'drone'),
    detail: t('setup.droneDetail'),
    onChange: (isOn) => choose({ drone: isOn, tuning: null }),
  };
  const tunings = TUNINGS.filter((tuning) => hasKey || tuning !== 'just');
  const tuning = {
    ...pickerRow(form, 'tuning', tunings, 'settings.tunings'),
    label: t('settings.tuning'),
  };
  const hasTuning = params.drone && !INSTRUMENTS[instrument].fretted;
  return {
    title: t('setup.ear'),
    note: hasTuning && hasKey && t('setup.justProposed'),
    rows: [
      {
        kind: 'switch',
        ...field(form, 'byEar'),
        detail: t('setup.byEarDetail'),
      },
      whyNoDrone ? disabledRow(drone, t('setup.off'), whyNoDrone) : drone,
      hasTuning && tuning,
    ],
  };
}
