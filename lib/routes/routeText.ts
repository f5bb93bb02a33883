import { z } from 'zod';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;

/** Counts code points, so that an emoji outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Validates what a form holds. Its messages are shown beside the fields. */
export const routeTextSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give this walk a title.')
    .refine(
      (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
      `Keep the title to ${MAX_TITLE_LENGTH} characters.`,
    ),
  description: z
    .string()
    .trim()
    .refine(
      (description) => countCharacters(description) <= MAX_DESCRIPTION_LENGTH,
      'Keep the description to 2,000 characters.',
    )
    .transform((description) => description || null),
});

export type RouteText = z.output<typeof routeTextSchema>;
