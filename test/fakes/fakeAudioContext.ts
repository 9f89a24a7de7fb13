/** The `AudioContext` of react-native-audio-api 0.13.6, with the behaviour of its C++ source. */
import { readSound } from '../helpers/soundFiles';

/** The capacity of the library's command queue, which drops further commands silently. */
const MAX_PENDING_COMMANDS = 1023;

class FakeAudioBuffer {
  constructor(readonly samples: Float32Array) {}

  getChannelData() {
    return this.samples;
  }

  /** Like the library, ignores the bounds of a subarray. */
  copyToChannel(source: Float32Array) {
    this.samples.set(new Float32Array(source.buffer));
  }
}

class FakeQueueNode {
  onBufferEnded: (() => void) | null = null;
  buffers: { id: string; samples: Float32Array }[] = [];
  readIndex = 0;
  startFrame = Infinity;
  isConnected = false;
  /** `enqueueBuffer` throws once this id is exceeded. */
  maxBufferId = Infinity;
  private nextBufferId = 0;

  constructor(private readonly context: FakeAudioContext) {}

  connect(destination: unknown) {
    this.isConnected = destination === this.context.destination;
  }

  start(when = 0, offset = -1) {
    if (offset < 0) throw new RangeError(`offset must be non-negative; received ${offset}`);
    this.context.scheduleCommand(() => {
      this.startFrame = Math.trunc(when * this.context.sampleRate);
    });
  }

  enqueueBuffer(buffer: FakeAudioBuffer) {
    if (this.nextBufferId > this.maxBufferId) throw new Error('buffer allocation failed');
    const entry = { id: String(this.nextBufferId++), samples: buffer.samples.slice() };
    this.context.scheduleCommand(() => this.buffers.push(entry));
    return entry.id;
  }

  dequeueBuffer(id: string) {
    this.context.scheduleCommand(() => {
      if (this.buffers[0]?.id === id) this.readIndex = 0;
      this.buffers = this.buffers.filter((buffer) => buffer.id !== id);
    });
  }

  clearBuffers() {
    this.context.scheduleCommand(() => {
      this.buffers = [];
      this.readIndex = 0;
    });
  }
}

export class FakeAudioContext {
  readonly sampleRate: number;
  readonly destination = {};
  state: 'suspended' | 'running' | 'closed' = 'suspended';
  decodeCount = 0;
  /** Nodes and buffers created so far. */
  createdObjectCount = 0;
  onRender: (samples: Float32Array, startFrame: number) => void = () => {};
  readonly queue = new FakeQueueNode(this);
  frame = 0;
  private pendingCommands: (() => void)[] = [];
  private pendingEventCount = 0;

  constructor({ sampleRate }: { sampleRate: number }) {
    this.sampleRate = sampleRate;
  }

  get currentTime() {
    return this.frame / this.sampleRate;
  }

  createBuffer(_channelCount: number, length: number) {
    this.createdObjectCount += 1;
    return new FakeAudioBuffer(new Float32Array(length));
  }

  createBufferQueueSource() {
    this.createdObjectCount += 1;
    return this.queue;
  }

  /** `asset` is a sound's name. Jest resolves every bundled asset to one number, read as wood. */
  async decodeAudioData(asset: unknown) {
    this.decodeCount += 1;
    this.createdObjectCount += 1;
    return new FakeAudioBuffer(
      readSound(typeof asset === 'string' ? asset : 'wood', this.sampleRate),
    );
  }

  async resume() {
    this.state = 'running';
  }

  async suspend() {
    this.runPendingCommands();
    this.state = 'suspended';
  }

  async close() {
    this.state = 'closed';
  }

  scheduleCommand(command: () => void) {
    if (this.state === 'suspended') command();
    else if (this.pendingCommands.length < MAX_PENDING_COMMANDS) this.pendingCommands.push(command);
  }

  /** Renders `seconds` of audio while JS handles each event as it occurs. */
  render(seconds: number) {
    this.renderBlocks(seconds, () => this.deliverEvents());
  }

  /** Renders `seconds` of audio while JS is blocked, then delivers the events that accumulated. */
  renderDuringStall(seconds: number) {
    this.renderBlocks(seconds, () => {});
    this.deliverEvents();
  }

  private renderBlocks(seconds: number, afterBlock: () => void) {
    const endFrame = this.frame + Math.round(seconds * this.sampleRate);
    while (this.state === 'running' && this.frame < endFrame) {
      this.runPendingCommands();
      this.renderBlock(endFrame);
      afterBlock();
    }
  }

  /** Advances to `endFrame`, the queue's start or the end of a buffer, whichever is first. */
  private renderBlock(endFrame: number) {
    const { queue } = this;
    const samples = queue.buffers[0]?.samples;
    if (!samples || !queue.isConnected) {
      this.frame = endFrame;
    } else if (this.frame < queue.startFrame) {
      this.frame = Math.min(queue.startFrame, endFrame);
    } else {
      const block = samples.subarray(queue.readIndex, queue.readIndex + endFrame - this.frame);
      this.onRender(block, this.frame);
      this.frame += block.length;
      queue.readIndex = (queue.readIndex + block.length) % samples.length;
      if (queue.readIndex > 0) return;
      queue.buffers.shift();
      this.pendingEventCount += 1;
    }
  }

  private runPendingCommands() {
    this.pendingCommands.splice(0).forEach((command) => command());
  }

  private deliverEvents() {
    for (; this.pendingEventCount > 0; this.pendingEventCount -= 1) {
      try {
        this.queue.onBufferEnded?.();
      } catch {
        // The library swallows exceptions thrown by its event handlers.
      }
    }
  }
}
