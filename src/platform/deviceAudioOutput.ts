import type { AudioBuffer, AudioBufferQueueSourceNode, AudioContext } from 'react-native-audio-api';

import { CHUNK_FRAME_COUNT, type AudioOutput } from '@/src/audio/audioOutput';

/** The node must stay referenced: the library drops the callback of a collected node. */
type AudioGraph = {
  context: AudioContext;
  queue: AudioBufferQueueSourceNode;
  chunkBuffer: AudioBuffer;
};

/** Plays through one queue node and one reused buffer. */
export function createDeviceAudioOutput(createContext: () => AudioContext): AudioOutput {
  let onChunkEnded: (() => void) | undefined;

  function createGraph(): AudioGraph {
    const context = createContext();
    const queue = context.createBufferQueueSource();
    queue.connect(context.destination);
    queue.onBufferEnded = () => onChunkEnded?.();
    return {
      context,
      queue,
      chunkBuffer: context.createBuffer(1, CHUNK_FRAME_COUNT, context.sampleRate),
    };
  }

  let graph = createGraph();
  const { sampleRate } = graph.context;

  return {
    sampleRate,
    async decodeSound(asset) {
      const buffer = await graph.context.decodeAudioData(asset);
      return buffer.getChannelData(0).slice();
    },
    async resumeClock() {
      try {
        await graph.context.resume();
      } catch {
        // Android can invalidate the stream of an idle context, and the library never reopens it.
        await graph.context.close();
        graph = createGraph();
        await graph.context.resume();
      }
    },
    suspendClock: () => graph.context.suspend(),
    getCurrentFrame: () => Math.round(graph.context.currentTime * sampleRate),
    setChunkEndedListener(listener) {
      onChunkEnded = listener;
    },
    startQueue(startFrame) {
      // The library truncates the time to a frame, and throws on its own default offset.
      graph.queue.start((startFrame + 0.25) / sampleRate, 0);
    },
    enqueueChunk(samples) {
      graph.chunkBuffer.copyToChannel(samples, 0);
      return graph.queue.enqueueBuffer(graph.chunkBuffer);
    },
    dequeueChunk: (chunkId) => graph.queue.dequeueBuffer(chunkId),
    // Not `queue.stop()`, which disables the node permanently.
    clearQueue: () => graph.queue.clearBuffers(),
  };
}
