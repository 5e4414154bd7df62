import { useChoices } from './useChoices';

/** Whether a session started from a setup repeats by itself, and its setter. */
export function useRepeats() {
  const [{ repeats = false }, choose] = useChoices('session');
  return [repeats, (isOn) => choose({ repeats: isOn })];
}
