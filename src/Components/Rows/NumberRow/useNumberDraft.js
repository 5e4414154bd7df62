import { useState } from 'react';

import { isAllowed, parseNumber } from '../../../Model/Settings/limits';

const IDLE = { text: null, before: null, given: null, isRefused: false };

/**
 * Holds the text of a number field while it is typed. An allowed number takes
 * effect at once, as a phone's keypad may have no Done key. Any other text
 * puts back the value from before the typing, so that 300 doesn't leave 30.
 */
export function useNumberDraft({ value, limit, onChange, onSettle }) {
  const [draft, setDraft] = useState(IDLE);
  const [lastValue, setLastValue] = useState(value);

  // On a phone a field stays open while other controls change its value.
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== draft.given) {
      setDraft(IDLE);
    }
  }

  function type(text) {
    const before = draft.before ?? value;
    const number = parseNumber(text);
    const next = isAllowed(number, limit) ? number : before;
    // An empty field or too small a number may only be unfinished.
    const mayGrow = text.trim() === '' || number < limit.min;
    const isRefused = !mayGrow && next !== number;
    setDraft({ text, before, given: next, isRefused });
    if (next !== value) {
      onChange(next);
    }
  }

  function finish() {
    if (draft.text !== null) {
      const isRefused = !isAllowed(parseNumber(draft.text), limit);
      setDraft({ ...IDLE, given: draft.given, isRefused });
      if (value !== draft.before) {
        onSettle?.();
      }
    }
  }

  // Also true of unfinished text, which shows no error yet.
  const isUnmet =
    draft.isRefused ||
    (draft.text !== null && !isAllowed(parseNumber(draft.text), limit));

  return { ...draft, isUnmet, type, finish, discard: () => setDraft(IDLE) };
}
