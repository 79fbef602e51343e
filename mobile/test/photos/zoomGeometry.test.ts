import { keptInFrame, MAX_SCALE, UNZOOMED, zoomedAbout } from '@/components/photos/zoomGeometry';

const PHOTO = { width: 1600, height: 1200 };
const FRAME = { width: 400, height: 600 };

test('zooming keeps the fruit under the fingers in place', () => {
  // 100 px right of the centre and 50 px above it, which at 4× are 400 px and 200 px.
  const zoom = zoomedAbout(UNZOOMED, 4, { x: 300, y: 250 }, PHOTO, FRAME);
  expect(zoom).toEqual({ scale: 4, x: -300, y: 150 });
  expect(zoomedAbout(zoom, 5, { x: 300, y: 250 }, PHOTO, FRAME)).toEqual({
    scale: 5,
    x: -400,
    y: 200,
  });
});

test('the scale stays within its limits, and at 1× the photo is centred', () => {
  const corner = { x: 0, y: 0 };
  const closest = zoomedAbout(UNZOOMED, 50, corner, PHOTO, FRAME);
  expect(closest.scale).toBe(MAX_SCALE);
  const { scale, x, y } = zoomedAbout(closest, 0.1, { x: 400, y: 600 }, PHOTO, FRAME);
  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

test("a pan stops at the photo's edge, and not at all along a side that fits", () => {
  expect(keptInFrame({ scale: 3, x: 999, y: -999 }, PHOTO, FRAME)).toEqual({
    scale: 3,
    x: 400,
    y: -150,
  });
  expect(keptInFrame({ scale: 1.5, x: 50, y: 50 }, PHOTO, FRAME)).toEqual({
    scale: 1.5,
    x: 50,
    y: 0,
  });
});
