import { markup, type Markup } from '../markup';

/**
 * A section without `blocks` is omitted. The heading shares an unbreakable element with the first
 * block, because WebKit ignores `break-after: avoid`.
 */
export function renderSection(
  title: string,
  blocks: readonly Markup[],
  legend?: string,
): Markup | undefined {
  const [firstBlock, ...otherBlocks] = blocks;
  if (!firstBlock) return undefined;
  return markup`<section>
    <div class="unbroken"><h2>${title}</h2>${legend && markup`<p><small>${legend}</small></p>`}${firstBlock}</div>
    ${otherBlocks.map((block) => markup`<div class="unbroken">${block}</div>`)}
  </section>`;
}
