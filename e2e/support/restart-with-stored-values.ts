import type { AppDriver } from './app-driver';

/** Writes JSON values into the preview's key-value store, and restarts the app at `path`. */
export async function restartWithStoredValues(
  app: AppDriver,
  path: string,
  valuesByKey: Record<string, unknown>,
) {
  // The database and object store have the default names of idb-keyval.
  await app.page.evaluate(
    (values) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('keyval-store');
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.oncomplete = resolve;
          transaction.onerror = reject;
          for (const [key, value] of Object.entries(values)) {
            transaction.objectStore('keyval').put(JSON.stringify(value), key);
          }
        };
      }),
    valuesByKey,
  );
  await app.launchApp({ path });
}
