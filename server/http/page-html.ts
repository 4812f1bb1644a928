import escapeHtml from 'escape-html';
import type { PageMetadata } from '../services/public-page/metadata';

const SITE_NAME = 'Dayline';
const TITLE_ELEMENT = /<title>[^<]*<\/title>/;

const UNINDEXED_TAGS = [
  `<title>${SITE_NAME}</title>`,
  '<meta name="robots" content="noindex" />',
];

/** Puts the tags of `metadata` in place of the title of `template`. A page with none is not indexed. */
export function renderPageHtml(
  template: string,
  metadata: PageMetadata | null,
): string {
  const tags = metadata ? renderTags(metadata) : UNINDEXED_TAGS;
  // A replacement string would expand "$&" and the like in a shop's text.
  return template.replace(TITLE_ELEMENT, () => tags.join('\n    '));
}

function renderTags({
  title,
  description,
  url,
  image,
}: PageMetadata): string[] {
  return [
    `<title>${escapeHtml(title)} · ${SITE_NAME}</title>`,
    `<link rel="canonical" href="${escapeHtml(url)}" />`,
    ...renderMetaTags('name', {
      description,
      'twitter:card': image ? 'summary_large_image' : 'summary',
      'twitter:title': title,
      'twitter:description': description,
      'twitter:image': image?.url,
      'twitter:image:alt': image?.altText,
    }),
    ...renderMetaTags('property', {
      'og:type': 'website',
      'og:site_name': SITE_NAME,
      'og:title': title,
      'og:description': description,
      'og:url': url,
      'og:image': image?.url,
      'og:image:width': image?.width,
      'og:image:height': image?.height,
      'og:image:alt': image?.altText,
    }),
  ];
}

function renderMetaTags(
  keyAttribute: 'name' | 'property',
  contentByKey: Record<string, string | number | undefined>,
): string[] {
  return Object.entries(contentByKey)
    .filter(([, content]) => content !== undefined)
    .map(
      ([key, content]) =>
        `<meta ${keyAttribute}="${key}" content="${escapeHtml(String(content))}" />`,
    );
}
