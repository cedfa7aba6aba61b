import { PLUS_CODE_DIGIT } from '../coordinates/plus-codes';
import { normalizeInput } from '../text';

/**
 * A leniently split URL. The standard `URL` class rejects what people paste (no scheme, broken
 * percent-encoding) and turns the "+" of a plus code into a space.
 */
export interface LinkUrl {
  /** The URL as found in the text. */
  text: string;
  /** Lower case; `https` when the text has none. */
  scheme: string;
  /** Lower case, without a leading `www.`; empty for `geo:` and app schemes. */
  host: string;
  /** Everything after the host, still encoded. */
  resource: string;
  /** The decoded path. */
  path: string;
  /** Decoded query and fragment parameters by lower-case name. */
  parameters: Map<string, string>;
}

const SCHEME = String.raw`(?:https?|comgooglemaps|waze|maps):\/\/|geo:(?= ?[-+\d?/])|google\.navigation:`;
const BARE_HOST = String.raw`(?<![\w@/-]|\w\.)(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,6}(?=\/|[?#][a-z])`;
// A URL ends at whitespace, except inside "geo: 18.48, -69.93", or where the next URL starts.
const URL_CHARACTER = String.raw`(?!(?<!=)https?:\/\/)[^\s<>[\]]|(?<=\d,) (?=-\d)|(?<=geo:) `;
const URL_PATTERN = new RegExp(
  `(?:(?<![a-z])(?:${SCHEME})|https?://|${BARE_HOST})(?:${URL_CHARACTER})+`,
  'gi',
);
const ENCODED_URL_PATTERN = /(?<![=\w])https?%3A%2F%2F\S+/gi;
const TRAILING_PUNCTUATION_PATTERN = /(?<![^\w/=~@+%-])[^\w/=~@+%-]+$/;
const CHAT_EMPHASIS_MARKS = ['_', '~'];
const PLUS_SIGN_PATTERN = new RegExp(
  String.raw`\b((?=[\d+]{0,9}[A-Z])${PLUS_CODE_DIGIT}{4,8}\+${PLUS_CODE_DIGIT}{2,3})\b|\+`,
  'gi',
);

/** Decodes percent-encoding. A malformed run is dropped, so that the rest stays readable. */
function decodePercent(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (encodedRun) => {
    try {
      return decodeURIComponent(encodedRun);
    } catch {
      // Latin-1 encoders write the degree sign as a lone byte.
      return encodedRun.replace(/%b[0a]/gi, '°').replace(/%[\da-f]{2}/gi, ' ');
    }
  });
}

/** Decodes a path or parameter. A nested URL keeps its own encoding; other text may have two. */
function decodeComponent(component: string): string {
  const spaced = component.replace(PLUS_SIGN_PATTERN, (_, plusCode?: string) => plusCode ?? ' ');
  const decoded = decodePercent(spaced);
  return /^https?:/i.test(decoded)
    ? decodePercent(component)
    : normalizeInput(decodePercent(decoded));
}

function parseParameters(query: string): Map<string, string> {
  const entries = query.split(/[?#]|&(?:amp;)?/).flatMap((field): [string, string][] => {
    const [, name, value] = /^([^=]+)=(.+)$/.exec(field) ?? [];
    return name && value ? [[name.toLowerCase(), decodeComponent(value)]] : [];
  });
  return new Map(entries);
}

function splitUrl(text: string): LinkUrl {
  const [, writtenScheme = 'https', remainder = ''] =
    /^(?:([a-z.]+):(?:\/\/)?)?(.*)$/i.exec(text) ?? [];
  const scheme = writtenScheme.toLowerCase();
  const authority = scheme.startsWith('http') ? (/^[^/?#\\]*/.exec(remainder)?.[0] ?? '') : '';
  const resource = remainder.slice(authority.length);
  const [path = ''] = resource.split(/[?#]/);
  // "google.navigation:q=…" has parameters but no "?".
  const query = scheme === 'google.navigation' ? resource : resource.slice(path.length);
  return {
    text,
    scheme,
    host: authority.toLowerCase().replace(/^www\.|\.?(?::\d+)?$/g, ''),
    resource,
    path: decodeComponent(path),
    parameters: parseParameters(query),
  };
}

function decodeEncodedUrls(text: string): string {
  return text.replace(ENCODED_URL_PATTERN, decodePercent);
}

/** Returns the URLs in the normalized `text`, without the punctuation of the sentence around them. */
export function findUrls(text: string): LinkUrl[] {
  const decodedText = decodeEncodedUrls(text);
  return Array.from(decodedText.matchAll(URL_PATTERN), (match) => {
    const urlText = match[0].replace(TRAILING_PUNCTUATION_PATTERN, '');
    const isEmphasized = CHAT_EMPHASIS_MARKS.some(
      (mark) => decodedText[match.index - 1] === mark && urlText.endsWith(mark),
    );
    return splitUrl(isEmphasized ? urlText.slice(0, -1) : urlText);
  });
}

/** Replaces each URL with a word, so that the numbers on its two sides do not form a pair. */
export function removeUrls(text: string): string {
  return decodeEncodedUrls(text).replace(URL_PATTERN, ' URL ');
}

/** Returns the value of the first of `names` that `url` has. */
export function getParameter(url: LinkUrl, ...names: string[]): string | undefined {
  return names.map((name) => url.parameters.get(name)).find((value) => value !== undefined);
}
