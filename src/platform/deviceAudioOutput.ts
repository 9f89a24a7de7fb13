import type { AudioContext } from 'react-native-audio-api';

import { CHUNK_FRAME_COUNT, type AudioOutput } from '@/src/audio/audioOutput';

/**
 * Plays through one queue node and one reused buffer for the life of the app. The returned
 * closures keep the node referenced; the library drops the callback of a collected node.
 */
export function createDeviceAudioOutput(context: AudioContext): AudioOutput {
  const { sampleRate } = context;
  const chunkBuffer = context.createBuffer(1, CHUNK_FRAME_COUNT, sampleRate);
  const queue = context.createBufferQueueSource();
  queue.connect(context.destination);

  return {
    sampleRate,
    async decodeSound(asset) {
      const buffer = await context.decodeAudioData(asset);
      return buffer.getChannelData(0).slice();
    },
    resumeClock: () => context.resume(),
    suspendClock: () => context.suspend(),
    getCurrentFrame: () => Math.round(context.currentTime * sampleRate),
    setChunkEndedListener(listener) {
      queue.onBufferEnded = listener;
    },
    startQueue(startFrame) {
      // The library truncates the time to a frame, and throws on its own default offset.
      queue.start((startFrame + 0.25) / sampleRate, 0);
    },
    enqueueChunk(samples) {
      chunkBuffer.copyToChannel(samples, 0);
      return queue.enqueueBuffer(chunkBuffer);
    },
    dequeueChunk: (chunkId) => queue.dequeueBuffer(chunkId),
    // Not `queue.stop()`, which disables the node permanently.
    clearQueue: () => queue.clearBuffers(),
  };
}
