import type { Job } from '../api/generated';

export type Level = NonNullable<Job['level']>;

export const LEVELS: Level[] = [
  'intern',
  'junior',
  'mid',
  'senior',
  'lead',
  'executive',
];
