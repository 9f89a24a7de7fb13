import { shallow } from 'zustand/vanilla/shallow';

import { createSimpleSource, createTrainingSource, type BarSource } from '@/src/audio/barSource';
import type { Program } from '@/src/audio/program';
import type { Records } from '@/src/storage/records';
import type { BarSampler } from '@/src/training/ghostClick';
import { isPlayable } from '@/src/training/trainingSettings';

import { CALIBRATION_RHYTHM, createProgram } from './programs';
import type { PlayerMode } from './stores';

/** Keeps the program of one run synchronised with the records. */
export class PlaybackRun {
  /** Replaced only when something audible has changed. */
  program: Program;
  private sectionId = 0;

  constructor(
    readonly mode: PlayerMode,
    private records: Records,
    private readonly sampleBar: BarSampler,
  ) {
    this.program = createProgram(mode, this.createSource(), records);
  }

  /** An exercise that is not playable leaves the run on its last valid settings. */
  applyRecords(records: Records): void {
    const { mode } = this;
    const hasChanged = mode !== 'calibration' && records[mode] !== this.records[mode];
    const isValid = mode !== 'training' || isPlayable(records.training);
    this.records = records;

    const source = hasChanged && isValid ? this.createSource() : this.program.source;
    const program = createProgram(mode, source, records);
    if (!shallow(program, this.program)) this.program = program;
  }

  /** Makes Simple's next bar number 1. */
  restartBarCount(): void {
    this.sectionId += 1;
    this.program = { ...this.program, source: this.createSource() };
  }

  private createSource(): BarSource {
    switch (this.mode) {
      case 'simple':
        return createSimpleSource(this.records.simple, this.sectionId);
      case 'training':
        return createTrainingSource(this.records.training, this.sampleBar);
      case 'calibration':
        return createSimpleSource(CALIBRATION_RHYTHM);
    }
  }
}
