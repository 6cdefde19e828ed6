import { z } from 'zod';

import { languages } from '../vocabulary';

/** The query of `GET /export` and the body of `POST /export/tickets`. It words the album page. */
export const exportOptions = z.object({ language: z.enum(languages).default('en') });

export const exportTicket = z.object({
  /** A path on the server that gives the ZIP once, without a token. */
  url: z.string(),
  /** The size of its images. The ZIP is made while it is sent, so it has no Content-Length. */
  aboutBytes: z.number().int().nonnegative(),
});
export type ExportTicket = z.infer<typeof exportTicket>;
