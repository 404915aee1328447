export const FUEL_STYLES = {
  waterCups: {icon: 'water', color: 'mental'},
  meals: {icon: 'meal', color: 'physical'},
  sleepHours: {icon: 'sleep', color: 'lavender'},
} as const;
