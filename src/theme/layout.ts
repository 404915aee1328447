export const GUTTER = 20;
export const CONTENT_GAP = 12;

/** Centers content and limits its width on large screens. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 450,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;
