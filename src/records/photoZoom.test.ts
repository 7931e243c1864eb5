import { INITIAL_ZOOM, panZoom, scaleZoom } from './photoZoom';

const SIZE = { width: 400, height: 800 };

it('keeps the point under the focus in position', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 200 }, SIZE)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

it.each([
  [0.2, 1],
  [50, 5],
])('limits a factor of %d to a scale of %d', (factor, expected) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, { x: 0, y: 0 }, SIZE).scale).toBe(
    expected,
  );
});

it('stops a pan at the edge of the photo', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, SIZE)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});
