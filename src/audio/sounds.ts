export const SOUND_IDS = ['wood', 'beep', 'stick'] as const;

/** The sample rate of the bundled WAV files. */
export const SOUND_SAMPLE_RATE = 48_000;

export type SoundId = (typeof SOUND_IDS)[number];

/** A sound, or its higher-pitched accent variant. */
export type SoundVariant = SoundId | `${SoundId}Accent`;

/** What the bundler resolves a WAV import to: a module id or a URL. */
export type SoundAsset = number | string;

export const SOUND_VARIANTS: SoundVariant[] = SOUND_IDS.flatMap((soundId) => [
  soundId,
  `${soundId}Accent` as const,
]);
