import { shallow } from 'zustand/vanilla/shallow';

import type { AudioFocus, InterruptionReason } from '@/src/audio/audioSession';
import { Player } from '@/src/audio/player';
import type { RunSummary } from '@/src/audio/scheduler';
import { i18n } from '@/src/i18n/i18n';
import type { Prefs } from '@/src/storage/records';
import { createBarSampler } from '@/src/training/ghostClick';

import type { AppServices } from './appServices';
import type { NoticeActions } from './noticeActions';
import { getNowPlaying } from './nowPlaying';
import { PlaybackRun } from './playbackRun';
import { createSampleProgram } from './programs';
import { IDLE_PLAYER_STATE, type PlayerMode, type Stores } from './stores';

/** Offsets the mean wait for an animation frame, half of 16.7 ms, and the render that follows. */
const DISPLAY_LEAD_SECONDS = 0.012;

export type PlaybackActions = {
  /** Replaces whatever is playing. */
  startPlayback: (mode: PlayerMode) => void;
  stopPlayback: () => void;
  /** Stops playback only if `mode` is the one playing. */
  stopMode: (mode: PlayerMode) => void;
  interruptPlayback: (reason: InterruptionReason) => void;
  /** Does nothing during playback, where the change is heard anyway. */
  playSoundSample: () => void;
  restartBarCount: () => void;
  /** Copies the position on the audio clock into the player store. */
  syncPosition: () => void;
};

function getAudioFocus(mode: PlayerMode, prefs: Prefs): AudioFocus {
  if (mode === 'calibration') return 'none';
  return prefs.mixWithOthers ? 'shared' : 'exclusive';
}

export function createPlaybackActions(
  { recordStore, playerStore }: Stores,
  { clickEngine, audioSession, getRandom }: AppServices,
  { showNotice }: NoticeActions,
): PlaybackActions {
  const getLatencySeconds = (): number => recordStore.getState().prefs.latencyMs / 1000;
  const player = new Player(clickEngine, audioSession, getLatencySeconds);
  let run: PlaybackRun | null = null;

  function updateLockScreen(): void {
    if (!run || run.mode === 'calibration') return;
    const heardBpm = player.getPosition()?.bar.rhythm.bpm ?? null;
    player.showNowPlaying(getNowPlaying(run.mode, recordStore.getState(), heardBpm));
  }

  function stopPlayback(): void {
    run = null;
    player.stopRun();
    playerStore.setState(IDLE_PLAYER_STATE);
  }

  function handleCompletion(summary: RunSummary): void {
    const isExercise = run?.mode === 'training';
    stopPlayback();
    if (isExercise) playerStore.setState({ status: 'finished', summary });
    if (summary.reason === 'timerElapsed') {
      showNotice({ message: i18n.t('notices.timerElapsed'), tone: 'info' });
    }
  }

  function handleFailure(): void {
    stopPlayback();
    showNotice({ message: i18n.t('notices.audioFailed'), tone: 'error' });
  }

  player.preloadSounds();
  recordStore.subscribe((records) => {
    if (!run) return;
    run.applyRecords(records);
    player.setProgram(run.program);
  });

  return {
    stopPlayback,

    startPlayback(mode) {
      const records = recordStore.getState();
      run = new PlaybackRun(mode, records, createBarSampler(getRandom));
      player.startRun(run.program, {
        focus: getAudioFocus(mode, records.prefs),
        onBarStart: updateLockScreen,
        onComplete: handleCompletion,
        onFailure: handleFailure,
      });
      updateLockScreen();
      playerStore.setState({ ...IDLE_PLAYER_STATE, status: 'playing', mode });
    },

    stopMode(mode) {
      if (run?.mode === mode) stopPlayback();
    },

    interruptPlayback(reason) {
      if (!run) return;
      stopPlayback();
      showNotice({ message: i18n.t(`notices.${reason}`), tone: 'info' });
    },

    playSoundSample() {
      if (run) return;
      const program = createSampleProgram(recordStore.getState().prefs);
      player.startRun(program, { focus: 'none', onFailure: handleFailure });
    },

    restartBarCount() {
      if (run?.mode !== 'simple') return;
      run.restartBarCount();
      player.setProgram(run.program);
      updateLockScreen();
    },

    syncPosition() {
      const position = run && player.getPosition(DISPLAY_LEAD_SECONDS);
      if (position && !shallow(position, playerStore.getState().position)) {
        playerStore.setState({ position });
      }
    },
  };
}
