import * as z from 'zod';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const CEFR_RANGE: Record<Level, string> = { beginner: 'A1–A2', intermediate: 'B1–B2', advanced: 'C1' };
