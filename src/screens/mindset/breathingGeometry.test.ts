import {getDotPosition, getSquareScale} from './breathingGeometry';

const SIDE = 200;

function getScreenPoint(elapsedMs: number): [number, number] {
  const {x, y, rotationDegrees} = getDotPosition(elapsedMs, SIDE);
  const angle = (rotationDegrees * Math.PI) / 180;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

it('moves the dot the same distance in every frame of a cycle', () => {
  const distances = Array.from({length: 1001}, (_, frameIndex) => {
    const [startX, startY] = getScreenPoint(frameIndex * 16);
    const [endX, endY] = getScreenPoint((frameIndex + 1) * 16);
    return Math.hypot(endX - startX, endY - startY);
  });

  expect(Math.min(...distances)).toBeCloseTo(Math.max(...distances));
});

it('keeps the square full after the inhale and empty after the exhale', () => {
  expect([0, 4000, 7999, 12_000, 15_999].map(getSquareScale)).toEqual([0.8, 1, 1, 0.8, 0.8]);
});
