import { z } from 'zod';

/** The body of every refusal. `message` and `fields` are worded for the member. */
export const problem = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type Problem = z.infer<typeof problem>;
