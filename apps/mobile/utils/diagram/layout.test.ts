import fc from 'fast-check';

import { listDiagramDefects } from '@/testing/diagram-check';
import { createParcel } from '@/testing/fixtures';
import { createBox, createShapedParcel, SHAPES } from '@/testing/shapes';

import { getDistance } from './geometry';
import { getDiagramHeight, layOutDiagram } from './layout';

const SIZE = { width: 320, height: 300 };

describe.each(Object.entries(SHAPES))('%s', (_, parcel) => {
  it.each([250, 320, 400])('has no clipped or overlapping label at width %i', (width) => {
    const height = getDiagramHeight(parcel, width, width);
    expect(listDiagramDefects(parcel, { width, height })).toEqual([]);
  });

  it('numbers vertex 1', () => {
    expect(layOutDiagram(parcel, SIZE).vertexLabels[0].text).toBe('1');
  });
});

it('has no clipped or overlapping label for any star-shaped parcel', () => {
  const radii = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 3, maxLength: 60 });
  const stretch = fc.constantFrom(0.01, 0.3, 1, 20);
  fc.assert(
    fc.property(radii, stretch, fc.integer({ min: 250, max: 400 }), (radiiM, stretchX, width) => {
      const ring = radiiM.map((radiusM, index) => {
        const angle = (2 * Math.PI * index) / radiiM.length;
        return [stretchX * radiusM * Math.sin(angle), radiusM * Math.cos(angle)];
      });
      const parcel = createShapedParcel([[ring]]);
      const height = getDiagramHeight(parcel, width, width);
      expect(listDiagramDefects(parcel, { width, height })).toEqual([]);
    }),
    { seed: 19, numRuns: 100 },
  );
});

it('puts north at the top and east on the right', () => {
  const [northwest, , southeast] = layOutDiagram(createParcel(), SIZE).dots;
  expect(northwest.x).toBeLessThan(southeast.x);
  expect(northwest.y).toBeLessThan(southeast.y);
});

it('labels every side of a simple parcel with its geodesic length', () => {
  const parcel = createParcel();
  const sides = parcel.sides.map((side) => ({ ...side, lengthM: side.gridLengthM + 0.02 }));
  const { sideLabels } = layOutDiagram({ ...parcel, sides }, SIZE);
  expect(Object.fromEntries(sideLabels.map(({ from, text }) => [from, text]))).toEqual({
    1: '40.02 m',
    2: '25.02 m',
    3: '40.02 m',
    4: '25.02 m',
  });
});

it.each([
  ['clockwise', createBox(-20, -10, 20, 10)],
  ['counterclockwise', createBox(-20, -10, 20, 10).reverse()],
])('puts the side labels of a %s ring outside it', (_, ring) => {
  const { sideLabels, dots } = layOutDiagram(createShapedParcel([[ring]]), SIZE);
  const topEdgeY = Math.min(...dots.map(({ y }) => y));
  expect(Math.min(...sideLabels.map(({ center }) => center.y))).toBeLessThan(topEdgeY);
});

it('never turns a side label upside down', () => {
  const rotationsDeg = layOutDiagram(SHAPES.pentagon, SIZE).sideLabels.map(
    (label) => label.rotationDeg,
  );
  expect(Math.max(...rotationsDeg.map(Math.abs))).toBeLessThanOrEqual(90);
});

it('drops the labels of sides that are too short', () => {
  const { sideLabels } = layOutDiagram(SHAPES.sliver, SIZE);
  expect(sideLabels.map(({ from }) => from).sort()).toEqual([2, 4]);
});

it('numbers the coinciding vertices of a sliver on leader lines', () => {
  const { vertexLabels } = layOutDiagram(SHAPES.sliver, SIZE);
  const displaced = vertexLabels.filter(({ anchor, center }) => getDistance(anchor, center) > 0);
  expect(displaced).toHaveLength(4);
});

it('numbers the vertices of a hole', () => {
  expect(layOutDiagram(SHAPES.hole, SIZE).vertexLabels).toHaveLength(8);
});

it('draws a scale bar whose width matches its label', () => {
  const { scaleBar, dots } = layOutDiagram(createParcel(), SIZE);
  const fortyMetersPx = getDistance(dots[0], dots[1]);
  expect(scaleBar.text).toBe('10 m');
  expect(Number(/h([\d.]+)/.exec(scaleBar.path)[1])).toBeCloseTo(fortyMetersPx / 4, 1);
});

it('rejects a parcel that lacks a side', () => {
  expect(() => layOutDiagram(createParcel({ sides: [] }), SIZE)).toThrow('vertex number=1');
});
