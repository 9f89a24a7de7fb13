import { array, assert, integer, oneof, property } from 'fast-check';

import { getBarSeconds } from '@/src/rhythm/bar';
import { RecordingClickEngine } from '@/test/fakes/recordingClickEngine';
import { createExerciseArbitrary, rhythmArbitrary } from '@/test/helpers/arbitraries';
import {
  createExerciseSource,
  createRhythm,
  createTestProgram,
  getIntervals,
  getTimes,
} from '@/test/helpers/programs';

import { createSimpleSource } from './barSource';
import { Scheduler } from './scheduler';

function startScheduler(program) {
  const engine = new RecordingClickEngine();
  const scheduler = new Scheduler(engine, program);
  engine.startStream({ onRefill: (horizonTime) => scheduler.scheduleUntil(horizonTime) });
  return { engine, scheduler };
}

function playProgram(program, seconds) {
  const { engine, scheduler } = startScheduler(program);
  engine.advanceClock(seconds);
  return { engine, scheduler, clicks: engine.heardClicks };
}

function createExerciseProgram(settings) {
  return createTestProgram({}, { source: createExerciseSource(settings) });
}

it('gives accents, beats and subdivisions their own gain and sound', () => {
  const options = { soundId: 'beep', accentVolume: 90, clickVolume: 50 };

  const { clicks } = playProgram(createTestProgram({ subdivisionId: 'eighth' }, options), 0.6);

  expect(clicks).toEqual([
    { time: 0, gain: 0.9, sound: 'beepAccent' },
    { time: 0.25, gain: 0.3, sound: 'beep' },
    { time: 0.5, gain: 0.5, sound: 'beep' },
  ]);
});

describe('for any settings', () => {
  it('keeps clicks in order and at least 19.7 ms apart, through any edits', () => {
    const editsArbitrary = oneof(
      array(
        rhythmArbitrary.map((rhythm) => createTestProgram(rhythm)),
        { minLength: 1 },
      ),
      ...['accel', 'decel', 'ghost', 'pulse'].map((exercise) =>
        array(createExerciseArbitrary(exercise).map(createExerciseProgram), { minLength: 1 }),
      ),
    );
    assert(
      property(
        editsArbitrary,
        integer({ min: 10, max: 20_000 }),
        ([firstProgram, ...programs], intervalMs) => {
          const { engine, scheduler } = playProgram(firstProgram, 5);
          programs.forEach((program) => {
            scheduler.setProgram(program);
            engine.advanceClock(intervalMs / 1000);
          });
          expect(Math.min(...getIntervals(getTimes(engine.heardClicks)))).toBeGreaterThan(0.0197);
        },
      ),
    );
  });

  it('joins the bars before and after a change with no gap', () => {
    const accentedArbitrary = rhythmArbitrary.map((rhythm) => ({ ...rhythm, accentId: 'one' }));
    assert(
      property(accentedArbitrary, accentedArbitrary, (first, second) => {
        const { engine, scheduler } = startScheduler(createTestProgram(first));
        scheduler.setProgram(createTestProgram(second));
        engine.advanceClock(getBarSeconds(first) + getBarSeconds(second) + 0.01);

        const downbeats = engine.heardClicks.filter((click) => click.sound === 'woodAccent');
        expect(getIntervals(getTimes(downbeats))).toEqual([
          expect.closeTo(getBarSeconds(first), 5),
          expect.closeTo(getBarSeconds(second), 5),
        ]);
      }),
    );
  });

  it('starts the steady bars on the original grid after any number of shift cycles', () => {
    assert(
      property(
        createExerciseArbitrary('pulse'),
        integer({ min: 1, max: 6 }),
        (settings, cycleCount) => {
          const barSeconds = getBarSeconds({ ...settings, bpm: settings.pulseBpm });
          const expectedTime =
            cycleCount * (settings.steadyBars + settings.shiftedBars) * barSeconds;

          const { clicks } = playProgram(createExerciseProgram(settings), expectedTime + 0.01);

          expect(clicks.at(-1)).toEqual({
            time: expect.closeTo(expectedTime, 6),
            gain: 1,
            sound: 'woodAccent',
          });
        },
      ),
    );
  });
});

describe('the position', () => {
  it('is the bar and beat being heard, not those scheduled ahead', () => {
    const { scheduler } = playProgram(createTestProgram({ bpm: 120 }), 5.2);

    expect(scheduler.getPositionAt(5.2)).toMatchObject({
      bar: { barNumber: 3 },
      beatIndex: 2,
      beatTime: 5,
      elapsedSeconds: 5,
    });
  });

  it.each([
    [0.5, true],
    [1.5, false],
  ])('after a change %f s into a 2 s bar, has isChangePending %s', (time, expected) => {
    const { scheduler } = playProgram(createTestProgram({ bpm: 120 }), time);

    scheduler.setProgram(createTestProgram({ bpm: 121 }));

    expect(scheduler.getPositionAt(time).isChangePending).toBe(expected);
  });

  it('restarts the bar count and the elapsed time with a new section', () => {
    const { engine, scheduler } = playProgram(createTestProgram({ bpm: 120 }), 5);

    scheduler.setProgram(createTestProgram({}, { source: createSimpleSource(createRhythm(), 1) }));
    engine.advanceClock(2.5);

    expect(scheduler.getPositionAt(7.5)).toMatchObject({
      bar: { barNumber: 1 },
      elapsedSeconds: 1,
    });
  });
});

describe('the end of a ramp', () => {
  const RAMP = { exercise: 'decel', rampStartBpm: 80, rampEndBpm: 60, stepBpm: 20, barsPerStep: 1 };

  it('is not reported until the last bar has been heard to its end', () => {
    const { scheduler } = playProgram(createExerciseProgram(RAMP), 18.99);

    expect(scheduler.getSummaryAt(18.99)).toBeNull();
  });

  it('is reported with the bar count and the duration', () => {
    const { scheduler } = playProgram(createExerciseProgram(RAMP), 19);

    expect(scheduler.getSummaryAt(19)).toMatchObject({
      reason: 'completed',
      lastBar: { barNumber: 5 },
      durationSeconds: 19,
    });
  });

  it('is withdrawn by an edit that extends the ramp during its last bar', () => {
    const { engine, scheduler } = playProgram(createExerciseProgram(RAMP), 18);

    scheduler.setProgram(createExerciseProgram({ ...RAMP, rampEndBpm: 40 }));
    engine.advanceClock(3);

    expect(getTimes(engine.heardClicks).slice(-3)).toEqual([18, 19, 20.5]);
  });
});

describe('the count-in', () => {
  it.each([
    ['wood', 'stick'],
    ['beep', 'stick'],
    ['stick', 'beep'],
  ])('before the sound %s uses %s', (soundId, expectedSound) => {
    const { clicks } = playProgram(createTestProgram({}, { soundId, countInBars: 1 }), 1);

    expect(clicks[1].sound).toBe(expectedSound);
  });

  it('is outside the bar count, the elapsed time and the timer', () => {
    const { scheduler } = playProgram(
      createTestProgram({ bpm: 120 }, { countInBars: 2, timerSeconds: 60 }),
      4.1,
    );

    expect(scheduler.getPositionAt(4.1)).toMatchObject({
      bar: { barNumber: 1 },
      elapsedSeconds: 0,
      remainingSeconds: 60,
    });
  });
});

describe('the timer', () => {
  it.each([
    ['on a bar line that coincides with it', 100, 25],
    ['on the next bar line otherwise', 101, 26],
  ])('ends playback %s', (_title, bpm, barNumber) => {
    const { scheduler } = playProgram(createTestProgram({ bpm }, { timerSeconds: 60 }), 70);

    expect(scheduler.getSummaryAt(70)).toMatchObject({
      reason: 'timerElapsed',
      lastBar: { barNumber },
    });
  });

  it('counts from the next bar line when it is set during playback', () => {
    const { engine, scheduler } = playProgram(createTestProgram({ bpm: 120 }), 99);

    scheduler.setProgram(createTestProgram({ bpm: 120 }, { timerSeconds: 60 }));
    engine.advanceClock(70);

    expect(scheduler.getSummaryAt(169).durationSeconds).toBe(160);
  });
});
