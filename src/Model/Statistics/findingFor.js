import { pitchFinding } from './pitchFinding.js';
import { timingFinding } from './timingFinding.js';
import { tuningFinding } from './tuningFinding.js';

/**
 * The one thing to tell the player after a session, or null if nothing stands
 * out from chance. Tuning comes first, since it spoils everything else.
 *
 * @param result a session with its notes
 * @param earlierNotes recent notes, oldest first, with `sessionId` and `day`
 */
export function findingFor(result, earlierNotes) {
  const { id, day } = result;
  const notes = [
    ...earlierNotes,
    ...result.notes.map((note) => ({ ...note, sessionId: id, day })),
  ];
  return (
    tuningFinding(notes, result) ??
    pitchFinding(notes, result) ??
    timingFinding(notes, result)
  );
}
