import { XMLParser } from 'fast-xml-parser';

import { textOf } from './elements.js';
import { refusal } from './refusal.js';

const OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  // Also turns on numeric references such as &#233;.
  htmlEntities: true,
  // The limit is per 4 KB slice, so entities add at most half to a file.
  processEntities: { maxExpandedLength: 2048 },
  // Spares the parser a path string for every tag.
  jPath: false,
};

const COMMENT = /<!--[^]*?(?:-->|$)/g;
const GENERAL_ENTITY = /<!ENTITY\s+([^\s%]+)\s+(?:"([^"]*)"|'([^']*)')?/g;
const PREDEFINED = ['amp', 'lt', 'gt', 'quot', 'apos'];
const MAX_ENTITIES = 64;
const MAX_ENTITY_CHARS = 256;

/** fast-xml-parser, set up for runs of sibling elements from one document. */
export function createElementParser() {
  const parser = new XMLParser(OPTIONS);
  let entityCount = 0;

  function parse(xml) {
    try {
      return parser.parse(xml);
    } catch {
      throw refusal('malformed');
    }
  }

  // Only short, plain text is accepted, so nothing is fetched or multiplies.
  function declareEntity(name, value) {
    entityCount += 1;
    const isPlain =
      value !== undefined &&
      value.length <= MAX_ENTITY_CHARS &&
      !/<|&[^#]/.test(value);
    if (!isPlain || entityCount > MAX_ENTITIES) {
      throw refusal('entities');
    }
    try {
      parser.addEntity(name, textOf(parse(`<value>${value}</value>`)[0]));
    } catch {
      throw refusal('entities');
    }
  }

  return {
    parse,
    declareEntities(doctype) {
      const declarations = doctype.replace(COMMENT, '');
      for (const match of declarations.matchAll(GENERAL_ENTITY)) {
        if (!PREDEFINED.includes(match[1])) {
          declareEntity(match[1], match[2] ?? match[3]);
        }
      }
    },
  };
}
