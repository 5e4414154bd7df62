let context = null;

function wake() {
  if (context.state !== 'running') {
    context.resume();
  }
}

/**
 * The page's one audio context. Microphone and speaker share its clock, so
 * they cannot drift apart.
 */
export function audioContext() {
  if (!context) {
    context = new AudioContext({ latencyHint: 'interactive' });
    // Safari lets a context start only while it handles a gesture.
    document.addEventListener('click', wake, { capture: true });
  }
  wake();
  return context;
}
