export const DIRECTION_STYLES = {
  up: {icon: 'arrowUp', color: 'success'},
  down: {icon: 'arrowDown', color: 'warning'},
  level: {icon: 'minus', color: 'secondary'},
} as const;

export function getDirection(change: number): keyof typeof DIRECTION_STYLES {
  if (change === 0) {
    return 'level';
  }
  return change > 0 ? 'up' : 'down';
}
