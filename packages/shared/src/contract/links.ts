import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { requiredText } from './fields';

export const LinkPreview = z.object({
  url: z.string(),
  /** The host of `url`, in Punycode when its letters could pass for another's. */
  domain: z.string(),
  title: z.string().nullable(),
  description: z.string().nullable(),
  image_url: z.string().nullable(),
  image_width: z.int().nullable(),
  image_height: z.int().nullable(),
  image_thumbhash: z.string().nullable(),
});
export type LinkPreview = z.infer<typeof LinkPreview>;

export const linkEndpoints = {
  previewLink: {
    method: 'POST',
    path: '/link-previews',
    summary: 'Preview a link; null fields when there is nothing to show',
    rate: 'preview',
    body: z.object({ url: requiredText('The link', limits.url) }),
    response: LinkPreview,
  },
} as const satisfies Endpoints;
