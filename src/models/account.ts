export type Role = 'athlete' | 'parent' | 'coach';
export type Level = 'rookie' | 'varsity' | 'elite' | 'pro';
