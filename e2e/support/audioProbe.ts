import type { Page } from '@playwright/test';

/** `time` is in seconds on the audio clock. */
type RenderedClick = { time: number; peak: number };

declare global {
  interface Window {
    audioProbe: { context?: AudioContext; clicks: RenderedClick[] };
  }
}

/** Runs on the audio thread, so it keeps measuring while the page's JS is blocked. */
const WORKLET_SOURCE = `
  registerProcessor('click-detector', class extends AudioWorkletProcessor {
    click = null;
    silentFrameCount = 0;
    blockFrame = -Infinity;

    process([[samples = new Float32Array(128)]]) {
      // Chromium leaves currentFrame stale while the page holds the audio graph's lock.
      this.blockFrame = Math.max(this.blockFrame + samples.length, currentFrame);
      samples.forEach((sample, index) => {
        if (Math.abs(sample) > 0.0005) {
          this.click ??= { time: (this.blockFrame + index) / sampleRate, peak: 0 };
          this.click.peak = Math.max(this.click.peak, Math.abs(sample));
          this.silentFrameCount = 0;
        } else if (this.click && ++this.silentFrameCount === 48) {
          this.port.postMessage(this.click);
          this.click = null;
        }
      });
      return true;
    }
  });`;

/** Routes everything that the page sends to the speakers through a click detector. */
export async function installAudioProbe(page: Page): Promise<void> {
  await page.addInitScript((workletSource) => {
    window.audioProbe = { clicks: [] };
    window.AudioContext = class extends AudioContext {
      constructor(options?: AudioContextOptions) {
        super(options);
        window.audioProbe.context = this;
        const input = new GainNode(this);
        input.connect(this.destination);
        Object.defineProperty(this, 'destination', { value: input });

        const url = URL.createObjectURL(new Blob([workletSource], { type: 'text/javascript' }));
        void this.audioWorklet.addModule(url).then(() => {
          const detector = new AudioWorkletNode(this, 'click-detector', { numberOfOutputs: 0 });
          detector.port.onmessage = ({ data }) => window.audioProbe.clicks.push(data);
          input.connect(detector);
        });
      }
    };
  }, WORKLET_SOURCE);
}

export function readClicks(page: Page): Promise<RenderedClick[]> {
  return page.evaluate(() => window.audioProbe.clicks);
}

/** Returns the first `count` clicks, once they have been rendered. */
export async function waitForClicks(page: Page, count: number): Promise<RenderedClick[]> {
  await page.waitForFunction((minCount) => window.audioProbe.clicks.length >= minCount, count);
  return (await readClicks(page)).slice(0, count);
}
