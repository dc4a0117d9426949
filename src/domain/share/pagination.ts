import { sumBy } from '../sumBy';
import { splitBlock } from './splitBlock';
import type { CardBlock } from './types';

// Every length in this file is in pixels of the saved image.
export const CARD_WIDTH = 1080;
export const MAX_PAGE_HEIGHT = 1920;
const MAX_LONG_IMAGE_HEIGHT = 8000;

export interface CardMetrics {
  firstHeaderHeight: number;
  /** The header of each page after the first. */
  runningHeaderHeight: number;
  footerHeight: number;
  /** Includes the space above `block`. */
  getBlockHeight: (block: CardBlock) => number;
}

export interface Page {
  blocks: CardBlock[];
  /** Includes the header and the footer. */
  height: number;
}

export interface CardLayout {
  pages: Page[];
  /** True if the card is too tall for one long image. */
  isPaginationForced: boolean;
}

export function layOutCard(
  blocks: CardBlock[],
  metrics: CardMetrics,
  isPaginationRequested: boolean,
): CardLayout {
  const height = metrics.firstHeaderHeight + sumHeights(blocks, metrics) + metrics.footerHeight;
  const isPaginationForced = height > MAX_LONG_IMAGE_HEIGHT;
  const isPaginated = isPaginationRequested || isPaginationForced;
  return {
    pages: isPaginated ? paginateBlocks(blocks, metrics) : [{ blocks, height }],
    isPaginationForced,
  };
}

function paginateBlocks(blocks: CardBlock[], metrics: CardMetrics): Page[] {
  const groups = groupHeadings(blocks).flatMap(group => splitOversizedGroup(group, metrics));
  let page: Page = { blocks: [], height: metrics.firstHeaderHeight + metrics.footerHeight };
  const pages = [page];
  for (const group of attachSources(groups, metrics)) {
    const groupHeight = sumHeights(group, metrics);
    if (page.height + groupHeight > MAX_PAGE_HEIGHT) {
      page = { blocks: [], height: metrics.runningHeaderHeight + metrics.footerHeight };
      pages.push(page);
    }
    page.blocks.push(...group);
    page.height += groupHeight;
  }
  return pages;
}

/** Groups each block with the headings directly above it, so that no heading ends a page. */
function groupHeadings(blocks: CardBlock[]): CardBlock[][] {
  const groups: CardBlock[][] = [];
  let startIndex = 0;
  blocks.forEach((block, index) => {
    const isHeading = block.type === 'heading' || block.type === 'section';
    if (!isHeading || index === blocks.length - 1) {
      groups.push(blocks.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  });
  return groups;
}

/** Splits the last block of `group` until each part fits a page. One that cannot be split stays whole. */
function splitOversizedGroup(group: CardBlock[], metrics: CardMetrics): CardBlock[][] {
  const parts =
    sumHeights(group, metrics) > getPageCapacity(metrics) && splitBlock(group[group.length - 1]);
  if (!parts) {
    return [group];
  }
  return [
    ...splitOversizedGroup([...group.slice(0, -1), parts[0]], metrics),
    ...splitOversizedGroup([parts[1]], metrics),
  ];
}

/** Joins the sources to the preceding group if both fit a page, so that the last page has other text too. */
function attachSources(groups: CardBlock[][], metrics: CardMetrics): CardBlock[][] {
  const lastBlocks = groups.slice(-2).flat();
  const hasSources = lastBlocks.some(block => block.type === 'sources');
  return hasSources && sumHeights(lastBlocks, metrics) <= getPageCapacity(metrics)
    ? [...groups.slice(0, -2), lastBlocks]
    : groups;
}

function getPageCapacity(metrics: CardMetrics): number {
  return MAX_PAGE_HEIGHT - metrics.runningHeaderHeight - metrics.footerHeight;
}

function sumHeights(blocks: CardBlock[], metrics: CardMetrics): number {
  return sumBy(blocks, metrics.getBlockHeight);
}
