import { iterateInTimeSlices } from '../iterateInTimeSlices';
import type { Block } from './blocks';
import { PAGE_MARGIN } from './theme';

export type PositionedBlock = { block: Block; top: number };

function measureBlocks(blocks: Block[]): number {
  return blocks.reduce(
    (total, { height, marginTop = 0 }) => total + marginTop + height,
    0,
  );
}

/** Assigns `blocks` to pages whose content ends at `contentBottom`. */
export async function paginateBlocks(
  blocks: Iterable<Block>,
  contentBottom: number,
): Promise<PositionedBlock[][]> {
  let page: PositionedBlock[] = [];
  const pages = [page];
  let y = PAGE_MARGIN;

  function addGroup(group: Block[]) {
    const { startsPage, repeatedHeaders = [] } = group[0] ?? {};
    const needsPage =
      (startsPage && y > contentBottom / 2) ||
      y + measureBlocks(group) > contentBottom;
    if (needsPage) {
      page = [];
      pages.push(page);
      y = PAGE_MARGIN;
    }
    for (const block of needsPage ? [...repeatedHeaders, ...group] : group) {
      const top = page.length === 0 ? y : y + (block.marginTop ?? 0);
      page.push({ block, top });
      y = top + block.height;
    }
  }

  let group: Block[] = [];
  for await (const block of iterateInTimeSlices(blocks)) {
    group.push(block);
    if (!block.keepWithNext) {
      addGroup(group);
      group = [];
    }
  }
  addGroup(group);
  return pages;
}
