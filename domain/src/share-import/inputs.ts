import { z } from 'zod';

import { webUrlSchema } from '../core/fields';
import { findLink } from './find-link';

/** Accepts a link, or text with a link inside it, and yields the link. */
const sharedLinkSchema = z
  .string()
  .trim()
  .min(1)
  .overwrite((text) => findLink(text) ?? text)
  .pipe(webUrlSchema);

export const importItemSchema = z.object({ url: sharedLinkSchema });
