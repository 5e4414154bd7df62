import { exclusiveMicrophone } from './Audio/exclusiveMicrophone';
import { audioContext } from './Browser/audioContext.web';
import workletUrl from './Browser/captureWorklet.web.js?url&no-inline';
import { closeStream, requestStream } from './Browser/requestStream.web';
import { deviceError } from './deviceError';

// A browser keeps a worklet's node for as long as its context, so one node
// serves every opening.
let capture = null;

async function createCapture() {
  try {
    const context = audioContext();
    await context.audioWorklet.addModule(workletUrl);
    return new AudioWorkletNode(context, 'capture', {
      channelCount: 1,
      channelCountMode: 'explicit',
    });
  } catch (error) {
    throw deviceError('unavailable', error.message);
  }
}

// Browsers report the output's latency, and this stands for the input's.
const INPUT_LATENCY_MS = 20;

/** See microphone.js. A browser doesn't say what kind of output it has. */
export async function currentOutput() {
  const { baseLatency, outputLatency = 0 } = audioContext();
  const outputMs = Math.round(1000 * (baseLatency + outputLatency));
  return { kind: 'other', latencyMs: outputMs + INPUT_LATENCY_MS };
}

async function openInput({ onChunk, onInterrupted }) {
  capture ??= await createCapture();
  const stream = await requestStream();
  // Asked for again: a page that is recording may start audio without a tap.
  const context = audioContext();
  const source = context.createMediaStreamSource(stream);
  capture.port.onmessage = ({ data }) => onChunk(data);
  // The node writes no output, but some browsers run only what is connected.
  source.connect(capture).connect(context.destination);

  const [track] = stream.getAudioTracks();
  track.onended = () => onInterrupted('failed');
  track.onmute = () => onInterrupted('interrupted');
  context.onstatechange = function watchContext() {
    if (context.state !== 'running') {
      onInterrupted('interrupted');
    }
  };
  // A page is hidden only as it goes, too late to store a note that just ended.
  window.onbeforeunload = function leavePage() {
    onInterrupted('interrupted');
  };

  function close() {
    window.onbeforeunload = null;
    // The context keeps the track, so its handlers would never be collected.
    track.onended = null;
    track.onmute = null;
    context.onstatechange = null;
    capture.port.onmessage = null;
    source.disconnect();
    capture.disconnect();
    closeStream(stream);
  }

  return {
    sampleRate: context.sampleRate,
    output: await currentOutput(),
    close,
  };
}

/** See microphone.js. The sample rate is the audio hardware's. */
export const startMicrophone = exclusiveMicrophone(openInput);
