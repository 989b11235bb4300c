import type { HealthConnectionStore } from './health-connection-store';
import type { ImportedEntriesStore } from './imported-entries-store';
import { waitWithTimeout } from './wait-with-timeout';
import type { HealthSample, SampleType } from '../../domain/health/health-sample';
import {
  convertSample,
  type ImportContext,
  type ImportedEntry,
} from '../../domain/health/imported-entry';
import type { SamplePage } from '../../services/health-service';
import type { RootStore } from '../root-store';
import { yieldToEventLoop } from '../yield-to-event-loop';

/** The longest time that a received page waits for the pages of slower types. */
const BATCH_TIMEOUT_MS = 2000;
const SAMPLES_PER_YIELD = 200;

type TypedPage = SamplePage & { type: SampleType };

/**
 * Reads all sample types concurrently, page by page. One page of each type is saved in a single
 * batch, so a day is written once and not once per type. The anchors are saved after the batch.
 */
export class SampleImporter {
  constructor(
    private readonly root: Pick<RootStore, 'services' | 'device'>,
    private readonly connection: HealthConnectionStore,
    private readonly importedEntries: ImportedEntriesStore,
  ) {}

  /** Resolves to the types whose read failed. Rejects if a local write fails or `signal` aborts. */
  async importSamples(types: readonly SampleType[], signal: AbortSignal): Promise<SampleType[]> {
    const { health, crashReporter } = this.root.services;
    const pendingReads = new Map<SampleType, Promise<unknown>>();
    const receivedPages: TypedPage[] = [];
    const failedTypes: SampleType[] = [];

    const startRead = (type: SampleType): void => {
      const { importStartMs, anchors } = this.connection.value;
      const read = health
        .readSamplePage({ type, startMs: importStartMs, anchor: anchors[type] })
        .then((page) => receivedPages.push({ ...page, type }))
        .catch((error: unknown) => {
          crashReporter.recordError(error);
          failedTypes.push(type);
        })
        .finally(() => pendingReads.delete(type));
      pendingReads.set(type, read);
    };

    types.forEach(startRead);
    while (pendingReads.size > 0 || receivedPages.length > 0) {
      await waitWithTimeout(Promise.all(pendingReads.values()), BATCH_TIMEOUT_MS, signal);
      const pages = receivedPages.splice(0);
      await this.savePages(pages, signal);
      for (const page of pages) if (page.hasMore) startRead(page.type);
    }
    return failedTypes;
  }

  private async savePages(pages: readonly TypedPage[], signal: AbortSignal): Promise<void> {
    const samples = pages.flatMap((page) => page.samples);
    const importedEntries = await this.convertSamples(samples, signal);
    signal.throwIfAborted();
    if (pages.length === 0) return;
    const deletedSampleIds = pages.flatMap((page) => page.deletedSampleIds);
    this.importedEntries.applyChanges({ importedEntries, deletedSampleIds });
    const anchors = Object.fromEntries(pages.map(({ type, anchor }) => [type, anchor]));
    this.connection.saveAnchors(anchors, samples.length > 0);
  }

  /** Skips invalid samples. */
  private async convertSamples(
    samples: readonly HealthSample[],
    signal: AbortSignal,
  ): Promise<ImportedEntry[]> {
    const { services, device } = this.root;
    const context: ImportContext = {
      sourceName: services.health.provider.name,
      timeZone: services.clock.getTimeZone(),
      importedAt: device.getUtcNow(),
    };
    const entries: ImportedEntry[] = [];
    for (const [index, sample] of samples.entries()) {
      const entry = convertSample(sample, context);
      if (entry) entries.push(entry);
      if ((index + 1) % SAMPLES_PER_YIELD === 0) {
        await yieldToEventLoop();
        signal.throwIfAborted();
      }
    }
    return entries;
  }
}
