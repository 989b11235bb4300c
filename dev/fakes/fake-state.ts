import { observable, runInAction } from 'mobx';

/** The device state of a fake: observable for the dev panel, and JSON so that a reload keeps it. */
export class FakeState<State extends object> {
  private readonly box;

  constructor(initialState: State) {
    this.box = observable.box(initialState, { deep: false });
  }

  get value(): State {
    return this.box.get();
  }

  updateValue(changes: Partial<State>): void {
    runInAction(() => this.box.set({ ...this.value, ...changes }));
  }
}
