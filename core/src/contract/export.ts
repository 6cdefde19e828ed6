import { z } from 'zod';

import { languages } from '../vocabulary';

/** The query of `GET /export` and the body of `POST /export/tickets`. It words the album page. */
export const exportOptions = z.object({ language: z.enum(languages).default('en') });

/** A path on the server that gives the ZIP once, without a token. */
export const exportTicket = z.object({ url: z.string() });
