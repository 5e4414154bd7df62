import { exclusiveMicrophone } from './Audio/exclusiveMicrophone';
import { audioContext } from './Browser/audioContext.web';
import workletUrl from './Browser/captureWorklet.web.js?url&no-inline';
import { closeStream, requestStream } from './Browser/requestStream.web';
import { deviceError } from './deviceError';

let hasWorklet = false;

async function contextWithWorklet() {
  try {
    const context = audioContext();
    if (!hasWorklet) {
      await context.audioWorklet.addModule(workletUrl);
      hasWorklet = true;
    }
    return context;
  } catch (error) {
    throw deviceError('unavailable', error.message);
  }
}

async function openInput({ onChunk, onInterrupted }) {
  await contextWithWorklet();
  const stream = await requestStream();
  // Asked for again: a page that is recording may start audio without a tap.
  const context = audioContext();
  const source = context.createMediaStreamSource(stream);
  const capture = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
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

  function close() {
    context.onstatechange = null;
    capture.port.onmessage = null;
    capture.port.postMessage('close');
    source.disconnect();
    capture.disconnect();
    closeStream(stream);
  }

  return { sampleRate: context.sampleRate, close };
}

/** See microphone.js. The sample rate is the audio hardware's. */
export const startMicrophone = exclusiveMicrophone(openInput);
