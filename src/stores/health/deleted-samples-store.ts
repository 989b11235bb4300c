import { PersistedValue } from '../persisted-value';

/** `value` lists the `healthSampleId` of each imported entry that the user deleted. */
export class DeletedSamplesStore extends PersistedValue<readonly string[]> {
  /** Adds the ids that are not stored yet. Throws if the write fails. */
  mergeIds(sampleIds: readonly string[]): void {
    const mergedIds = [...new Set([...this.value, ...sampleIds])];
    if (mergedIds.length > this.value.length) this.setValue(mergedIds);
  }

  removeId(sampleId: string): void {
    if (this.value.includes(sampleId)) this.setValue(this.value.filter((id) => id !== sampleId));
  }
}
