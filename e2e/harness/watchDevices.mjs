/**
 * Runs in the page, from its start. `openDevices()` then counts the
 * microphones that are listening and the sounds that are playing.
 */
export function watchDevices() {
  const tracks = new Set();
  const sounds = new Set();

  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function open(constraints) {
    const stream = await getUserMedia.call(this, constraints);
    stream.getTracks().forEach((track) => tracks.add(track));
    return stream;
  };

  function after(prototype, name, note) {
    const method = prototype[name];
    prototype[name] = function noted(...args) {
      method.apply(this, args);
      note(this);
    };
  }
  after(MediaStreamTrack.prototype, 'stop', (track) => tracks.delete(track));
  after(AudioBufferSourceNode.prototype, 'start', (node) => sounds.add(node));
  after(AudioBufferSourceNode.prototype, 'stop', (node) => sounds.delete(node));

  window.openDevices = () => ({
    microphones: tracks.size,
    sounds: sounds.size,
  });
}
