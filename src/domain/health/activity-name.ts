const GENERIC_ACTIVITY_NAME = 'Workout';

/** Health Connect's constant names that put the qualifier last. */
const IRREGULAR_ACTIVITY_NAMES: Partial<Record<string, string>> = {
  BIKING_STATIONARY: 'Stationary bike',
  FOOTBALL_AMERICAN: 'American football',
  FOOTBALL_AUSTRALIAN: 'Australian football',
  RUNNING_TREADMILL: 'Treadmill running',
  SWIMMING_OPEN_WATER: 'Open water swimming',
  SWIMMING_POOL: 'Swimming',
};

/** Converts a library's constant name, such as `taiChi` or `ROWING_MACHINE`, to display text. */
export function formatActivityName(constantName: string | undefined): string {
  if (constantName === undefined || /^other/i.test(constantName)) return GENERIC_ACTIVITY_NAME;
  const irregularName = IRREGULAR_ACTIVITY_NAMES[constantName];
  if (irregularName) return irregularName;
  const lowercaseName = constantName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return lowercaseName.charAt(0).toUpperCase() + lowercaseName.slice(1);
}
