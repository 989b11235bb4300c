import { reaction } from 'mobx';

import type { FakeState } from '../fakes/fake-state';

/** Keeps `state` in localStorage, as a phone keeps its device state when the app restarts. */
export function persistFakeState<State extends object>(
  name: string,
  state: FakeState<State>,
): void {
  const storageKey = `preview/${name}`;
  state.updateValue(JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>);
  reaction(
    () => state.value,
    (value) => localStorage.setItem(storageKey, JSON.stringify(value)),
  );
}
