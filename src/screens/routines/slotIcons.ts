export const SLOT_ICONS = {
  morning: {icon: 'sun', iconColor: 'yellow'},
  night: {icon: 'moon', iconColor: 'lavender'},
} as const;
