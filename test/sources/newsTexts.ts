const FILLER =
  'the of and to in that was for with have from said would their about there which were after people'.split(' ');
const NOUNS =
  `harbour council market school garden river bridge doctor farmer station winter village museum teacher budget
  island factory library festival mountain hospital airport student worker kitchen forest theatre railway office street`.split(
    /\s+/,
  );

/** English-looking paragraphs of 40 words each. Different seeds share no passage. */
export function prose(seed: string, paragraphCount = 3): string[] {
  let state = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 2_147_483_647, 7);
  const pick = (words: string[]): string | undefined =>
    words[(state = (state * 48_271) % 2_147_483_647) % words.length];
  const sentence = (): string =>
    `The ${Array.from({ length: 9 }, (_, at) => pick(at % 2 ? FILLER : NOUNS)).join(' ')}.`;
  return Array.from({ length: paragraphCount }, () => Array.from({ length: 4 }, sentence).join(' '));
}

export const asHtml = (paragraphs: string[]): string => paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');

export const pageOf = (title: string, body = asHtml(prose(title)), head = ''): string =>
  `<!doctype html><html><head><title>${title} | The Courier</title>${head}</head><body>
  <nav><a href="/">Home</a> <a href="/weather">Weather</a></nav>
  <article><h1>${title}</h1>${body}</article><footer>All rights reserved.</footer></body></html>`;

export interface ItemFields {
  title: string;
  link?: string;
  date?: string;
  category?: string;
  description?: string;
  content?: string;
  extra?: string;
}

const element = (name: string, text?: string): string => (text ? `<${name}><![CDATA[${text}]]></${name}>` : '');

const itemOf = ({ title, link, date, category, description, content, extra = '' }: ItemFields): string =>
  `<item>${element('title', title)}${element('link', link)}${element('pubDate', date)}${element('category', category)}
  ${element('description', description)}${element('content:encoded', content)}${extra}</item>`;

export const feedOf = (items: ItemFields[], channel = ''): string =>
  `<?xml version="1.0"?><rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"
  xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>The Courier</title>${channel}${items.map(itemOf).join('')}</channel></rss>`;
