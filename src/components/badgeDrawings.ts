import type {FillName} from '../theme/colors';

/** A badge on a 96-point grid. The emblem and the number go on `face`, around (48, `centerY`). */
interface BadgeDrawing {
  /** Ribbons, wings or a crown, drawn behind the rim. */
  ornament: string;
  rim: string;
  face: string;
  centerY: number;
  colors: Record<'checkIn' | 'habit', Record<'ornament' | 'rim' | 'face', FillName>>;
}

/** Returns a star around (48, 56) whose points alternate between the two radii. */
function createStarPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  const points = Array.from({length: pointCount * 2}, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const radians = (index * Math.PI) / pointCount;
    return `${48 + radius * Math.sin(radians)} ${56 - radius * Math.cos(radians)}`;
  });
  return `M${points.join('L')}z`;
}

/** A medal, a shield, a winged hexagon and a crowned sun, by the days of the streak. */
export const BADGE_DRAWINGS = {
  3: {
    ornament: 'M30 62 19 86l12-2 7 9 10-23 10 23 7-9 12 2-11-24z',
    rim: 'M48 6a34 34 0 1 0 0 68 34 34 0 1 0 0-68z',
    face: 'M48 13a27 27 0 1 0 0 54 27 27 0 1 0 0-54z',
    centerY: 40,
    colors: {
      checkIn: {ornament: 'emotional', rim: 'physical', face: 'sand'},
      habit: {ornament: 'violet', rim: 'future', face: 'white'},
    },
  },
  7: {
    ornament: 'M18 40H3l5 9-5 9h18zM78 40h15l-5 9 5 9H75z',
    rim: 'M48 5c9 6 20 9 32 9v32c0 21-13 36-32 45C29 82 16 67 16 46V14c12 0 23-3 32-9z',
    face: 'M48 13c8 4 16 7 25 8v25c0 17-10 29-25 37-15-8-25-20-25-37V21c9-1 17-4 25-8z',
    centerY: 46,
    colors: {
      checkIn: {ornament: 'violet', rim: 'mental', face: 'white'},
      habit: {ornament: 'physical', rim: 'lime', face: 'white'},
    },
  },
  30: {
    ornament:
      'M22 36 2 24c0 9 2 15 7 19l-5 1c1 7 5 11 10 13l-4 2c3 6 8 8 14 8zM74 36l20-12c0 9-2 15-7 19l5 1c-1 7-5 11-10 13l4 2c-3 6-8 8-14 8z',
    rim: 'M48 10l31 19v38L48 86 17 67V29z',
    face: 'M48 18l24 15v30L48 78 24 63V33z',
    centerY: 48,
    colors: {
      checkIn: {ornament: 'lime', rim: 'violet', face: 'white'},
      habit: {ornament: 'sky', rim: 'emotional', face: 'white'},
    },
  },
  100: {
    ornament: 'M32 28 27 6l12 8 9-12 9 12 12-8-5 22z',
    rim: createStarPath(16, 38, 32),
    face: 'M48 29a27 27 0 1 0 0 54 27 27 0 1 0 0-54z',
    centerY: 54,
    colors: {
      checkIn: {ornament: 'physical', rim: 'yellow', face: 'white'},
      habit: {ornament: 'yellow', rim: 'spiritual', face: 'white'},
    },
  },
} satisfies Record<number, BadgeDrawing>;

/** A bolt for the check-in and a tick for a habit, drawn around the origin. */
export const BADGE_EMBLEMS = {
  checkIn: 'M2-8-6 1.5h5L-2 8l8-9.5H1z',
  habit: 'M-8 .5-5-2.5l3 3L5-6.5l3 3-10 10z',
};
