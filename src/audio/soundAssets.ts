import type { SoundAsset, SoundVariant } from './sounds';

export const SOUND_ASSETS: Record<SoundVariant, SoundAsset> = {
  wood: require('@/assets/sounds/wood.wav'),
  woodAccent: require('@/assets/sounds/woodAccent.wav'),
  beep: require('@/assets/sounds/beep.wav'),
  beepAccent: require('@/assets/sounds/beepAccent.wav'),
  stick: require('@/assets/sounds/stick.wav'),
  stickAccent: require('@/assets/sounds/stickAccent.wav'),
};
