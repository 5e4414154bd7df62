import { feltBeat, isMultiple } from './rhythm.js';

// Phones draw each bar into one bitmap, and fail on one that is too wide.
const MAX_EVENTS = 48;

/**
 * Divides an overlong bar, such as a cadenza, with extra barlines: on a beat
 * where there is one near. Other bars come back whole, in a list of one.
 */
export function divideBar(bar) {
  if (bar.events.length <= MAX_EVENTS) {
    return [bar];
  }
  const parts = [];
  bar.events.forEach((event, index) => {
    const count = parts[parts.length - 1]?.events.length ?? MAX_EVENTS;
    const isOnBeat =
      isMultiple(event.start - bar.start, feltBeat(bar.time)) &&
      !bar.events[index - 1]?.grace;
    if (count >= (isOnBeat ? MAX_EVENTS / 2 : MAX_EVENTS)) {
      parts.push({ ...bar, start: event.start, length: 0, events: [] });
    }
    const part = parts[parts.length - 1];
    part.events.push(event);
    part.length += event.duration;
  });
  return parts;
}
