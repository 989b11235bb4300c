/** Throws if `anchor` is absent, so that a changed native template fails the prebuild. */
export function replaceAnchor(source: string, anchor: RegExp, replacement: string): string {
  if (!anchor.test(source))
    throw new Error(`The native template has no match for anchor ${anchor}`);
  return source.replace(anchor, replacement);
}
