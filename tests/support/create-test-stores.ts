import { createFakeServices } from '../../dev/fakes/create-fake-services';
import { RootStore } from '../../src/stores/root-store';

/** Creates the real stores over fakes. Passing the same `services` again simulates a restart. */
export function createTestStores(services = createFakeServices()) {
  return { services, stores: new RootStore(services) };
}
