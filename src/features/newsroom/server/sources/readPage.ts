import { Readability } from '@mozilla/readability';
import { type Candidate, parseDate } from './candidate';
import { categoryOf } from './category';
import { isGlobalVoices, takeAuthors, underGlobalVoicesTerms } from './globalVoices';
import { fieldText, type HtmlNode, paragraphsOf, parseHtml, removeAll, textOf } from './htmlText';
import { openLicence } from './licence';
import { countWords } from './plainText';
import { storyKey, textKey } from './storyKey';
import { webUrl } from './webClient';

const MARKED_AS_PAID = /isAccessibleForFree"?\s*:\s*"?false|(class|id)=["'][^"'<>]{0,200}paywall/i;
const ASKS_TO_SUBSCRIBE =
  /subscribe (now |today )?to (continue|read|keep|unlock)|(for|to) (paid |paying )?subscribers|already a subscriber|(sign|log) in to (continue|read)|suscríbete para|para suscriptores|réservée? aux abonnés|(für|nur) Abonnenten|para assinantes|для подписчиков|有料会員|有料記事|付费阅读|للمشتركين/i;
/** Paid sites often send the whole story too. What is shorter than this is only its opening. */
const PAID_OPENING_WORDS = 200;

const metaOf = (page: HtmlNode, name: string): string =>
  fieldText(page.querySelector(`meta[property="${name}"], meta[name="${name}"]`)?.getAttribute('content'));

/** The heading as printed, where the page's title only adds the site's name to it, or is that name. */
function headlineOf(title: string, siteName: string, headings: readonly string[]): string {
  const printed = headings.filter((heading) => heading && heading !== siteName);
  if (!title || title === siteName) return printed[0] ?? title;
  const isStemOfTitle = (heading: string): boolean =>
    title.startsWith(heading) && /^\s*[-–—|｜_·•»]/.test(title.slice(heading.length));
  return printed.find(isStemOfTitle) ?? title;
}

/** The article on a web page, without the site around it. */
export function readPage(html: string, address: string | null): Candidate {
  const url = webUrl(address);
  const page = parseHtml(html);
  // Readability takes the page apart, so everything else is read first.
  const headings = page.querySelectorAll('h1').map(textOf);
  const category = categoryOf([metaOf(page, 'article:section')], url);
  const licence = openLicence([page.querySelector('link[rel="license"]')?.getAttribute('href')]);
  const isFromGlobalVoices = isGlobalVoices(page, url);
  const writers = isFromGlobalVoices ? takeAuthors(page) : null;
  removeAll(page, 'svg, nav, figcaption');

  const article = new Readability(page, { keepClasses: true, serializer: (node) => paragraphsOf(node) }).parse();
  const siteName = fieldText(article?.siteName);
  const title = headlineOf(fieldText(article?.title), siteName, headings);
  const paragraphs = (article?.content ?? []).filter((paragraph) => paragraph !== title);
  const isPaywalled =
    countWords(paragraphs) < PAID_OPENING_WORDS &&
    (MARKED_AS_PAID.test(html) || ASKS_TO_SUBSCRIBE.test(paragraphs.join(' ')));
  const byline = fieldText(article?.byline);

  const candidate: Candidate = {
    key: url ? storyKey(url.href) : textKey(title, paragraphs),
    title,
    paragraphs,
    extent: 'whole',
    category,
    sourceName: siteName || (url?.hostname.replace(/^www\./, '') ?? 'Editor'),
    sourceUrl: url?.href ?? null,
    author: writers ?? (/\p{L}/u.test(byline) ? byline : null),
    licence,
    publishedAt: parseDate(article?.publishedTime),
    refusal: isPaywalled ? 'a paywall hides most of the text' : null,
    isNamed: true,
  };
  return isFromGlobalVoices ? underGlobalVoicesTerms(candidate) : candidate;
}
