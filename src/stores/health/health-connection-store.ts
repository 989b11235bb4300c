import type { HealthConnection } from '../../domain/health/health-connection';
import { PersistedValue } from '../persisted-value';

export class HealthConnectionStore extends PersistedValue<HealthConnection> {
  get hasEverConnected(): boolean {
    return this.value.importStartMs > 0;
  }

  updateConnection(changes: Partial<HealthConnection>): void {
    this.setValue({ ...this.value, ...changes });
  }

  /** Call after the data that precedes `anchors` is saved. */
  saveAnchors(anchors: HealthConnection['anchors'], hasData: boolean): void {
    this.updateConnection({
      anchors: { ...this.value.anchors, ...anchors },
      hasReceivedData: this.value.hasReceivedData || hasData,
    });
  }
}
