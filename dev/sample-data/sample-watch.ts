import { simulateSampleDays, type SampleDay } from './sample-days';
import { SeededRandom } from './seeded-random';
import { IMPORT_DAY_COUNT } from '../../src/domain/health/health-connection';
import { APPLE_HEALTH, type HealthProvider } from '../../src/domain/health/health-provider';
import type { HealthSample, SampleMeasurement } from '../../src/domain/health/health-sample';
import { createRandomId } from '../../src/domain/ids';
import { getLocalDate, toZonedTimestamp } from '../../src/domain/time/zoned-timestamp';
import type { DailySteps } from '../../src/services/health-service';
import type { FakeServices } from '../fakes/create-fake-services';

type TimedMeasurement = [time: string, measurement: SampleMeasurement];

const WATCH_SEED = 42;

function createHrvMeasurement(value: number, provider: HealthProvider): SampleMeasurement {
  return { type: 'hrv', value, method: provider === APPLE_HEALTH ? 'sdnn' : 'rmssd' };
}

/** On a day with more fatigue, the resting heart rate is higher and HRV is lower. */
function drawMeasurements(
  day: SampleDay,
  provider: HealthProvider,
  random: SeededRandom,
): TimedMeasurement[] {
  const fatigue = day.severityBySymptomName.Fatigue ?? 0;
  const measurements: TimedMeasurement[] = [
    ['06:30', { type: 'restingHeartRate', value: 62 + fatigue + random.drawInteger(-2, 3) }],
    ['07:10', createHrvMeasurement(52 - 2 * fatigue + random.drawInteger(-5, 5), provider)],
  ];
  if (day.ageDays % 9 === 3)
    measurements.push(['16:40', { type: 'vo2', value: 30.5 + 2 * random.drawFraction() }]);
  if (day.ageDays % 16 === 5 && provider.readTypes.includes('ecgClass')) {
    const classification = day.ageDays % 48 === 21 ? 'High Heart Rate' : 'Sinus Rhythm';
    measurements.push(['11:05', { type: 'ecgClass', classification }]);
  }
  if (day.exercise === 'paced' && random.drawBoolean(0.4)) {
    const durationSeconds = 60 * random.drawInteger(6, 15);
    measurements.push(['18:15', { type: 'workout', activity: 'Flexibility', durationSeconds }]);
  }
  return measurements;
}

function drawDailySteps(day: SampleDay, random: SeededRandom): DailySteps {
  const stepCount = random.drawInteger(1400, 3600) + (day.exercise === 'unpaced' ? 3000 : 0);
  return { date: day.date, stepCount: day.ageDays === 0 ? Math.round(stepCount / 3) : stepCount };
}

/** Returns what the sample person's watch recorded on `days`, up to the current time. */
export function simulateWatch(
  { health, clock }: FakeServices,
  days: readonly SampleDay[],
): { samples: HealthSample[]; dailySteps: DailySteps[] } {
  const random = new SeededRandom(WATCH_SEED);
  const nowMs = clock.getEpochMs();
  const samples = days.flatMap((day) =>
    drawMeasurements(day, health.provider, random).map(([time, measurement]) => ({
      ...measurement,
      id: `${day.date}/${measurement.type}`,
      measuredAtMs: Date.parse(`${day.date}T${time}:00${day.utcOffset}`),
    })),
  );
  return {
    samples: samples.filter((sample) => sample.measuredAtMs <= nowMs),
    dailySteps: days.map((day) => drawDailySteps(day, random)),
  };
}

/** Fills the fake health store with as many days as a first sync imports. */
export function writeWatchHistory(services: FakeServices): void {
  const { health, clock } = services;
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(toZonedTimestamp(clock.getEpochMs(), timeZone));
  const days = simulateSampleDays(today, IMPORT_DAY_COUNT, timeZone, new SeededRandom(WATCH_SEED));
  const { samples, dailySteps } = simulateWatch(services, days);
  health.addSamples(samples);
  for (const { date, stepCount } of dailySteps) health.setStepCount(date, stepCount);
}

export function addHrvSample({ health, clock }: FakeServices): void {
  const measurement = createHrvMeasurement(42, health.provider);
  health.addSamples([{ ...measurement, id: createRandomId(), measuredAtMs: clock.getEpochMs() }]);
}

/** Deletes the newest resting heart rate and adds a revised estimate, as an Apple Watch does. */
export function replaceRestingHeartRate({ health, clock }: FakeServices): void {
  const previousSample = health.database.value.changes.findLast(
    (change) => change.sample?.type === 'restingHeartRate',
  )?.sample;
  if (previousSample) health.deleteSample(previousSample);
  const value = previousSample?.type === 'restingHeartRate' ? previousSample.value + 1 : 68;
  const measuredAtMs = previousSample?.measuredAtMs ?? clock.getEpochMs();
  health.addSamples([{ type: 'restingHeartRate', id: createRandomId(), measuredAtMs, value }]);
}
