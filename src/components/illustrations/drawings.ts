import {drawBox, drawCircle, type Drawing, drawPath, drawPerson} from './shapes';

export const DRAWINGS = {
  routines: {
    backdrop: 'violet',
    shapes: [
      drawBox(32, 26, 56, 70, 10, 'white'),
      drawBox(47, 20, 26, 12, 5, 'lavender'),
      drawCircle(47, 48, 6, 'lime'),
      drawCircle(47, 65, 6, 'lime'),
      drawCircle(47, 82, 6, 'white'),
      drawPath('M44.5 48l2 2 3.5-4M44.5 65l2 2 3.5-4M60 48h17M60 65h17M60 82h10'),
    ],
  },
  training: {
    backdrop: 'physical',
    shapes: [
      drawBox(15, 55, 90, 10, 4, 'white'),
      drawBox(21, 45, 11, 30, 4, 'yellow'),
      drawBox(88, 45, 11, 30, 4, 'yellow'),
      drawBox(31, 36, 14, 48, 5, 'physical'),
      drawBox(75, 36, 14, 48, 5, 'physical'),
      drawPath('M55 58v4M60 58v4M65 58v4'),
    ],
  },
  away: {
    backdrop: 'mental',
    shapes: [
      drawCircle(30, 32, 9, 'yellow'),
      drawPath('M66 52 58 90'),
      drawPath('M22 96c10-13 66-13 76 0z', 'sand'),
      drawPath('M35 49c6-18 22-25 36-22s25 16 24 34z', 'emotional'),
      drawPath('M54 53c2-12 8-22 17-26 6 7 8 19 6 30z', 'white'),
      drawCircle(80, 82, 8, 'lime'),
    ],
  },
  journal: {
    backdrop: 'spiritual',
    shapes: [
      drawBox(32, 30, 52, 66, 8, 'white'),
      drawBox(28, 24, 52, 66, 8, 'spiritual'),
      drawPath('M38 24v66'),
      drawPath(
        'M59 64c-14-9-12-20-4.5-20 2.5 0 4.5 2.5 4.5 4 0-1.5 2-4 4.5-4 7.5 0 9.5 11-4.5 20z',
        'white',
      ),
      drawPath('M92 50l9 4-14 34-8 6-1-10z', 'yellow'),
      drawPath('M78 84l9 4'),
    ],
  },
  goals: {
    backdrop: 'future',
    shapes: [
      drawPath('M62 92l20-32 21 32z', 'lavender'),
      drawPath('M18 92l36-48 36 48z', 'mint'),
      drawPath('M54 44L41.5 61l8 4 5-5 6 5 6-4z', 'white'),
      {path: 'M54 43V18', stroke: 'violet', strokeWidth: 3},
      drawPath('M55 18h22l-5 7 5 7H55z', 'emotional'),
    ],
  },
  grades: {
    backdrop: 'mental',
    shapes: [
      drawPath('M37 56v20c10 12 36 12 46 0V56z', 'lavender'),
      drawPath('M60 31l42 20-42 20-42-20z', 'sky'),
      drawPath('M60 51l31 6v16'),
      drawCircle(60, 51, 3, 'yellow'),
      drawPath('M91 72l5 15H86z', 'yellow'),
    ],
  },
  people: {
    backdrop: 'mental',
    shapes: [
      ...drawPerson(34, 51, 10, 86, 'peach'),
      ...drawPerson(86, 51, 10, 86, 'mint'),
      ...drawPerson(60, 45, 13, 92, 'lavender'),
    ],
  },
  notes: {
    backdrop: 'yellow',
    shapes: [
      drawBox(36, 26, 48, 50, 6, 'white'),
      drawPath(
        'M60 54c-12-8-10-17-4-17 2 0 4 2 4 3.5 0-1.5 2-3.5 4-3.5 6 0 8 9-4 17z',
        'emotional',
      ),
      drawPath('M25 52l35 20 35-20v34a7 7 0 0 1-7 7H32a7 7 0 0 1-7-7z', 'yellow'),
      drawPath('M28 90l23-22M92 90L69 68'),
    ],
  },
  search: {
    backdrop: 'violet',
    shapes: [
      drawPath('M68 76l8-8 19 19a5.6 5.6 0 0 1-8 8z', 'yellow'),
      drawCircle(53, 53, 28, 'lavender'),
      drawCircle(53, 53, 20, 'white'),
      drawPath('M41 52a12 12 0 0 1 11-11'),
    ],
  },
  offline: {
    backdrop: 'mental',
    shapes: [
      drawPath('M38 80a17 17 0 0 1-2-34 24 24 0 0 1 46-1 17.5 17.5 0 0 1 1 35z', 'white'),
      drawPath('M45 57q3.5 4 7 0M66 57q3.5 4 7 0M56 67h6'),
      drawCircle(84, 81, 13, 'sky'),
      drawPath('M79.5 76.5l9 9M88.5 76.5l-9 9'),
    ],
  },
  error: {
    backdrop: 'physical',
    shapes: [
      drawPath('M54 27a6.5 6.5 0 0 1 12 0l18 59H36z', 'physical'),
      drawPath('M49 43h22l3.5 11h-29zM42.5 65h35l3 10h-41z', 'white'),
      drawBox(26, 85, 68, 10, 4, 'peach'),
    ],
  },
  notifications: {
    backdrop: 'yellow',
    shapes: [
      drawCircle(60, 87, 9, 'physical'),
      drawCircle(60, 26, 4, 'physical'),
      drawPath(
        'M37 53a23 23 0 0 1 46 0c0 18 8 21 8 27q0 4-5 4H34q-5 0-5-4c0-6 8-9 8-27z',
        'yellow',
      ),
      drawPath('M46 53a14 14 0 0 1 9-13'),
      drawCircle(81, 36, 8, 'emotional'),
    ],
  },
  lock: {
    backdrop: 'spiritual',
    shapes: [
      drawPath('M40 56V43a20 20 0 0 1 40 0v13h-9V43a11 11 0 0 0-22 0v13z', 'white'),
      drawBox(31, 53, 58, 43, 11, 'lavender'),
      drawPath('M57 75a6 6 0 1 1 6 0l1.5 9h-9z', 'ink'),
    ],
  },
  athlete: {
    backdrop: 'lime',
    shapes: [
      ...drawPerson(60, 41, 17, 96, 'lime'),
      drawPath('M48 29h24l4.5 7h-33z', 'physical'),
      drawPath('M63 68L51 82h8l-2 9 12-14h-8z', 'white'),
    ],
  },
  parent: {
    backdrop: 'emotional',
    shapes: [
      ...drawPerson(48, 41, 15, 94, 'rose'),
      ...drawPerson(79, 62, 11, 94, 'yellow'),
      drawPath(
        'M82 42c-12-8-10-17-4-17 2 0 4 2 4 3.5 0-1.5 2-3.5 4-3.5 6 0 8 9-4 17z',
        'emotional',
      ),
    ],
  },
  coach: {
    backdrop: 'mental',
    shapes: [
      ...drawPerson(60, 42, 17, 96, 'sky'),
      drawPath('M43 35c1-19 32-19 34-5h9a2.5 2.5 0 0 1 0 5z', 'violet'),
      drawPath('M49 64l11 15 11-15'),
      drawPath('M60 79h13v5h-7a6 6 0 1 1-6-5z', 'yellow'),
    ],
  },
} satisfies Record<string, Drawing>;
