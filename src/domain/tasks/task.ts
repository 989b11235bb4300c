/**
 * A long computation that its caller can pause between steps. Each step yields the completed
 * fraction, from 0 to 1.
 */
export type Task<Result = void> = Generator<number, Result, void>;

const BATCH_ITEM_COUNT = 1000;

export function* visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Task {
  let index = 0;
  for (const item of items) {
    visitItem(item, index++);
    yield index / items.length;
  }
}

export function* visitBatches<Item>(
  items: readonly Item[],
  visitBatch: (batch: Item[]) => void,
): Task {
  for (let index = 0; index < items.length; index += BATCH_ITEM_COUNT) {
    yield index / items.length;
    visitBatch(items.slice(index, index + BATCH_ITEM_COUNT));
  }
}

/** Runs `task` as the part of a larger task from `startFraction` to `endFraction`. */
export function* runSubtask<Result>(
  startFraction: number,
  endFraction: number,
  task: Task<Result>,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
