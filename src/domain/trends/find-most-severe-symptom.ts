import { greatest, rollup, sum } from 'd3-array';

import type { Entry } from '../entries/entry';
import type { Symptom } from '../symptoms/symptom';
import { listSymptomObservations } from '../symptoms/symptom-observations';

/** Returns the one of `symptoms` with the highest total severity, or undefined if none is rated. */
export function findMostSevereSymptom(
  symptoms: readonly Symptom[],
  entries: readonly Entry[],
): Symptom | undefined {
  const totalsById = rollup(
    listSymptomObservations(entries),
    (observations) => sum(observations, ({ severity }) => severity),
    ({ symptomId }) => symptomId,
  );
  return greatest(symptoms, ({ id }) => totalsById.get(id));
}
