import { CHUNK_FRAME_COUNT, type AudioOutput } from '@/src/audio/audioOutput';
import { SOUND_SAMPLE_RATE } from '@/src/audio/sounds';

/** Web Audio has no queue node, so each chunk is a source that starts on its own frame. */
export function createBrowserAudioOutput(): AudioOutput {
  const context = new AudioContext({ sampleRate: SOUND_SAMPLE_RATE });
  const { sampleRate } = context;
  const sources = new Map<string, AudioBufferSourceNode>();
  let nextChunkFrame = 0;
  let onChunkEnded: (() => void) | undefined;
  void context.suspend();

  function removeSource(chunkId: string): void {
    const source = sources.get(chunkId);
    if (!source) return;
    source.onended = null;
    source.stop();
    source.disconnect();
    sources.delete(chunkId);
  }

  return {
    sampleRate,
    async decodeSound(asset) {
      const response = await fetch(String(asset));
      const buffer = await context.decodeAudioData(await response.arrayBuffer());
      return buffer.getChannelData(0);
    },
    resumeClock: () => context.resume(),
    suspendClock: () => context.suspend(),
    getCurrentFrame: () => Math.round(context.currentTime * sampleRate),
    setChunkEndedListener(listener) {
      onChunkEnded = listener;
    },
    startQueue(startFrame) {
      nextChunkFrame = startFrame;
    },
    enqueueChunk(samples) {
      const chunkId = String(nextChunkFrame);
      const buffer = new AudioBuffer({ length: CHUNK_FRAME_COUNT, sampleRate });
      buffer.copyToChannel(samples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.onended = () => {
        removeSource(chunkId);
        onChunkEnded?.();
      };
      source.connect(context.destination);
      source.start(nextChunkFrame / sampleRate);
      sources.set(chunkId, source);
      nextChunkFrame += CHUNK_FRAME_COUNT;
      return chunkId;
    },
    dequeueChunk(chunkId) {
      removeSource(chunkId);
      nextChunkFrame -= CHUNK_FRAME_COUNT;
    },
    clearQueue: () => [...sources.keys()].forEach(removeSource),
  };
}
