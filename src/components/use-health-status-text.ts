import { formatTimestamp } from '../domain/locale/format-date';
import { SYNC_FAILURE_MESSAGES } from '../stores/health/health-sync-store';
import { useStores } from '../stores/store-context';

interface HealthStatusText {
  statusText: string;
  /** Present when `statusText` reports a failure in place of the last sync. */
  lastSyncText?: string;
}

/** Call it from an `observer` component. */
export function useHealthStatusText(): HealthStatusText {
  const { health, device } = useStores();
  const { lastSyncAt } = health.connection.value;
  const { isSyncing, lastOutcome = 'complete' } = health.sync;
  const timeText = lastSyncAt && formatTimestamp(lastSyncAt, device.today, device.locale);

  if (health.availability === 'updateRequired') return { statusText: 'Install or update it first' };
  if (!health.isConnected) return { statusText: 'Not connected' };
  if (isSyncing) return { statusText: 'Syncing…' };
  if (lastOutcome === 'complete')
    return { statusText: timeText ? `Synced ${timeText}` : 'Not synced yet' };
  return {
    statusText: SYNC_FAILURE_MESSAGES[lastOutcome],
    lastSyncText: timeText && `Last sync ${timeText}`,
  };
}
