import { z } from 'zod';

import { languages, personas } from '../vocabulary';
import { day, id, instant } from './fields';

const timeZone = z.string().max(64);
const remaining = z.number().int().nonnegative();

const reflection = z.object({
  id,
  userId: id,
  photoId: id,
  persona: z.enum(personas),
  text: z.string(),
  localDate: day,
  createdAt: instant,
  /** Written by the stand-in, on a server that has no model. */
  isSample: z.boolean(),
});
export type Reflection = z.infer<typeof reflection>;

export const reflectionRequest = z.object({ timeZone, language: z.enum(languages).default('en') });
export type ReflectionRequest = z.output<typeof reflectionRequest>;

export const newReflection = z.object({ reflection, remaining });
export type NewReflection = z.infer<typeof newReflection>;

export const reflectionsQuery = z.object({ timeZone: timeZone.default('UTC') });

/** Newest first. `localDate` is the day that `remaining` counts for. */
export const reflectionList = z.object({
  reflections: z.array(reflection),
  remaining,
  localDate: day,
});
export type ReflectionList = z.infer<typeof reflectionList>;
