import { refusal } from './refusal.js';

const TAG =
  /([^<]*)<(\/?)([^\s<>/!?="']+)((?:\s+[^\s<>/="']+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*)\s*(\/?)>/y;
const DOCTYPE_TOKEN = /<!--[^]*?(?:-->|$)|"[^"]*"?|'[^']*'?|[[\]>]/g;

const SECTIONS = [
  { start: '<!--', end: '-->' },
  { start: '<?', end: '?>' },
  { start: '<![CDATA[', end: ']]>', isText: true },
];

// No real tag or DOCTYPE comes near this; it bounds the work of one push.
const MAX_MARKUP_CHARS = 32 * 1024;

/** The index after the DOCTYPE that begins at `from`, or -1 if it is open. */
function doctypeEnd(text, from) {
  let inSubset = false;
  DOCTYPE_TOKEN.lastIndex = from;
  for (let token; (token = DOCTYPE_TOKEN.exec(text));) {
    if (token[0] === '[' || token[0] === ']') {
      inSubset = token[0] === '[';
    } else if (token[0] === '>' && !inSubset) {
      return DOCTYPE_TOKEN.lastIndex;
    }
  }
  return -1;
}

function escapeText(text) {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

/**
 * Finds the tags in XML text that arrives in arbitrary pieces, so that it can
 * be cut between elements. Comments and processing instructions are dropped,
 * and CDATA is reported as escaped text.
 * @param {object} listener `onOpen(name, attributeText)`, `onClose(name)`,
 *   `onText(text)`, `onDoctype(text)` and `onBadMarkup()`, which must throw.
 */
export function createTagScanner(listener) {
  const { onOpen, onClose, onText, onDoctype, onBadMarkup } = listener;
  let unread = '';
  let section = null;

  // Each step returns the index reached. No advance means more text is needed.
  function skipSection(text, from) {
    const { end, isText } = section;
    const endsAt = text.indexOf(end, from);
    const reached =
      endsAt < 0 ? Math.max(from, text.length - end.length) : endsAt;
    if (isText) {
      onText(escapeText(text.slice(from, reached)));
    }
    if (endsAt < 0) {
      return reached;
    }
    section = null;
    return endsAt + end.length;
  }

  function readTags(text, from) {
    let reached = from;
    TAG.lastIndex = from;
    for (let tag; (tag = TAG.exec(text)); reached = TAG.lastIndex) {
      if (tag[1]) {
        onText(tag[1]);
      }
      if (!tag[2]) {
        onOpen(tag[3], tag[4]);
      }
      if (tag[2] || tag[5]) {
        onClose(tag[3]);
      }
    }
    return reached > from ? reached : readOther(text, from);
  }

  function readOther(text, from) {
    const markupAt = text.indexOf('<', from);
    if (markupAt !== from) {
      const reached = markupAt < 0 ? text.length : markupAt;
      onText(text.slice(from, reached));
      return reached;
    }
    section = SECTIONS.find(({ start }) => text.startsWith(start, from));
    if (section) {
      return from + section.start.length;
    }
    if (text.startsWith('<!DOCTYPE', from)) {
      const reached = doctypeEnd(text, from);
      if (reached > 0) {
        onDoctype(text.slice(from, reached));
      }
      return Math.max(from, reached);
    }
    if (text.includes('<', from + 1)) {
      onBadMarkup();
    }
    return from;
  }

  return {
    push(more) {
      const text = unread + more;
      let from;
      let reached = 0;
      do {
        from = reached;
        reached = section ? skipSection(text, from) : readTags(text, from);
      } while (reached > from);
      unread = text.slice(reached);
      if (unread.length > MAX_MARKUP_CHARS) {
        throw refusal('tooComplex');
      }
    },
  };
}
