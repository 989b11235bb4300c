const GENERIC_ACTIVITY_NAME = 'Workout';

/** Converts a library's constant name, such as `taiChi` or `ROWING_MACHINE`, to display text. */
export function formatActivityName(constantName: string | undefined): string {
  if (constantName === undefined || /^other/i.test(constantName)) return GENERIC_ACTIVITY_NAME;
  const words = constantName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
