import { paginateBlocks } from './blocks';

function paginateHeights(heights, firstHeight, nextHeight) {
  const blocks = heights.map((height) => ({ html: '', height }));
  return paginateBlocks(blocks, firstHeight, nextHeight).map((page) =>
    page.map(({ height }) => height),
  );
}

it('adds no empty page after a page that is exactly full', () => {
  expect(paginateHeights([10, 20], 30, 100)).toEqual([[10, 20]]);
});

it('uses nextHeight from the second page on', () => {
  expect(paginateHeights([10, 20, 30, 40], 15, 50)).toEqual([[10], [20, 30], [40]]);
});
