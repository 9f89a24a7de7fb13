import type { AudioContext } from 'react-native-audio-api';

import { inertAudioSession } from '@/dev/inertAudioSession';
import { Player } from '@/src/audio/player';
import type { Program } from '@/src/audio/program';
import { QueuedClickEngine } from '@/src/audio/queuedClickEngine';
import { SOUND_VARIANTS, type SoundVariant } from '@/src/audio/sounds';
import { createDeviceAudioOutput } from '@/src/platform/deviceAudioOutput';

import { flushPromises } from './flushPromises';
import { FakeAudioContext } from '../fakes/fakeAudioContext';

const ASSETS = Object.fromEntries(SOUND_VARIANTS.map((name) => [name, name])) as Record<
  SoundVariant,
  string
>;

/**
 * Starts `program` on the real player, engine, mixer and phone output, over a fake context. The
 * clock is left on the first bar line, at `originFrame`.
 */
export async function startDevicePlayer(program: Program, sampleRate = 48_000) {
  const context = new FakeAudioContext({ sampleRate });
  const output = createDeviceAudioOutput(() => context as unknown as AudioContext);
  const player = new Player(new QueuedClickEngine(output, ASSETS), inertAudioSession, () => 0);
  player.startRun(program, { focus: 'exclusive', onFailure() {} });
  await flushPromises();
  context.render(0.1);
  return { context, player, originFrame: context.frame };
}
