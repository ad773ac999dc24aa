import * as z from 'zod';

/** Every refusal: a stable code for programs, and one line for people. */
export const apiErrorSchema = z.object({ error: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
