import { decodeBuffer } from 'encoding-sniffer';

const CHARSET = /charset\s*=\s*["']?([\w.:-]+)/i;

/** By the byte order mark, the HTTP header or the document's own declaration, and otherwise as UTF-8. */
export const decodeText = (bytes: Buffer, contentType = ''): string =>
  decodeBuffer(bytes, {
    transportLayerEncodingLabel: CHARSET.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    // A page may declare late; in a feed a late declaration belongs to an item's markup.
    maxBytes: /html/i.test(contentType) ? 65_536 : 1024,
  });
