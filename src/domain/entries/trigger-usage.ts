import type { Entry } from './entry';
import { STARTER_TRIGGERS } from './trigger-tags';
import { normalizeName } from '../lists/named-item';

export function getTriggerTags(entry: Entry): readonly string[] {
  return 'triggerTags' in entry ? entry.triggerTags : [];
}

/** Returns the triggers in `entries` and the starter triggers, most used first, ignoring case. */
export function rankTriggers(entries: readonly Entry[]): string[] {
  const usageByName = new Map<string, { tag: string; count: number }>(
    STARTER_TRIGGERS.map((tag) => [normalizeName(tag), { tag, count: 0 }]),
  );
  for (const tag of entries.flatMap(getTriggerTags)) {
    const name = normalizeName(tag);
    const usage = usageByName.get(name) ?? { tag, count: 0 };
    usageByName.set(name, { tag: usage.tag, count: usage.count + 1 });
  }
  return [...usageByName.values()]
    .sort((left, right) => right.count - left.count)
    .map((usage) => usage.tag);
}
