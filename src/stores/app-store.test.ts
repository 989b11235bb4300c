import { AppStore } from './app-store';
import { createFakeServices } from '../../dev/fakes/create-fake-services';
import { createEntryFixture, TODAY } from '../../tests/support/entry-fixtures';

function startAppStore(services = createFakeServices()) {
  const appStore = new AppStore(services);
  appStore.startStores();
  return appStore;
}

test('keeps only the entries logged after an erase across a relaunch', async () => {
  const appStore = startAppStore();
  appStore.state.stores.journal.saveEntry(createEntryFixture('note', { note: 'Old' }));
  await appStore.eraseAllData();
  appStore.state.stores.journal.saveEntry(createEntryFixture('note', { note: 'New' }));

  const { journal } = startAppStore(appStore.services).state.stores;

  expect(journal.getEntries(TODAY)).toMatchObject([{ note: 'New' }]);
});

test('rejects a write from the stores that existed before an erase', async () => {
  const appStore = startAppStore();
  const previousStores = appStore.state.stores;

  await appStore.eraseAllData();

  expect(() => previousStores.journal.saveEntry(createEntryFixture('note'))).toThrow('closed');
});

test('erases the journal even if the crash reporter fails', async () => {
  const appStore = startAppStore();
  appStore.state.stores.journal.saveEntry(createEntryFixture('note'));
  jest
    .spyOn(appStore.services.crashReporter, 'setCollectionEnabled')
    .mockRejectedValue(new Error('Firebase failed'));

  await appStore.eraseAllData();

  expect(appStore.state.stores.journal.getEntries(TODAY)).toEqual([]);
});

test('refuses data from a newer version without modifying it', () => {
  const services = createFakeServices();
  services.keyValueStore.setString('schemaVersion', '2');

  const appStore = startAppStore(services);

  expect(appStore.state.status).toBe('unsupportedVersion');
  expect([...services.keyValueStore.values]).toEqual([['schemaVersion', '2']]);
});
