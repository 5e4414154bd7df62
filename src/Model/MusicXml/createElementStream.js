import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { createElementParser } from './createElementParser.js';
import { createTagScanner } from './createTagScanner.js';
import { refusal } from './refusal.js';

// MusicXML itself nests about ten deep.
const MAX_DEPTH = 64;
// These limit the length of the XML that one call of the parser gets.
const MAX_TEXT_CHARS = 1024;
const MAX_ELEMENT_CHARS = 16 * 1024;

/** How an element is passed on. One without a role is skipped whole. */
export const ROLE = {
  // Reported empty where it opens; its children follow as its siblings.
  container: 1,
  plain: 2,
  withAttributes: 3,
};

/**
 * Reads an XML document from bytes, a slice at a time, and reports the wanted
 * elements in order. fast-xml-parser only takes whole documents, so each slice
 * is cut between elements, and the nesting across slices is checked here.
 * @param {{roots: string[], roles: Map<string, number>}} vocabulary
 * @param {(element: object) => void} onElement See `elements.js`.
 * @returns {{push: (bytes: Uint8Array) => void, finish: () => void}} Both
 *   throw a refusal. The first slice must hold the XML declaration.
 */
export function createElementStream({ roots, roles }, onElement) {
  const parser = createElementParser();
  const open = [];
  let decoder = null;
  let rootPrefix = null;
  let containerDepth = 0;
  let skippedDepth = 0;
  let leafText = null;
  let element = '';
  let finished = '';

  function localName(name) {
    return rootPrefix && name.startsWith(rootPrefix)
      ? name.slice(rootPrefix.length)
      : name;
  }

  function openRoot(name) {
    if (rootPrefix !== null) {
      throw refusal('malformed');
    }
    rootPrefix = name.slice(0, name.indexOf(':') + 1);
    if (!roots.includes(localName(name))) {
      throw refusal('notMusicXml');
    }
  }

  function onOpen(name, attributes) {
    if (open.length === 0) {
      openRoot(name);
    }
    if (open.push(name) > MAX_DEPTH) {
      throw refusal('tooDeep');
    }
    const local = localName(name);
    const role = skippedDepth === 0 && roles.get(local);
    leafText = null;
    if (!role) {
      skippedDepth += 1;
    } else if (role === ROLE.container && element === '') {
      containerDepth += 1;
      finished += `<${local}${attributes}/>`;
    } else {
      element += role === ROLE.plain ? `<${local}>` : `<${local}${attributes}>`;
      leafText = '';
    }
  }

  function onClose(name) {
    if (open.pop() !== name) {
      throw refusal('malformed');
    }
    if (skippedDepth > 0) {
      skippedDepth -= 1;
    } else if (open.length < containerDepth) {
      containerDepth -= 1;
    } else {
      element += `${leafText ?? ''}</${localName(name)}>`;
      leafText = null;
      if (open.length === containerDepth) {
        finished += element;
        element = '';
      }
    }
  }

  function onText(text) {
    if (leafText !== null) {
      leafText = (leafText + text).slice(0, MAX_TEXT_CHARS);
    } else if (rootPrefix === null && text.trim() !== '') {
      throw refusal('notMusicXml');
    }
  }

  const scanner = createTagScanner({
    onOpen,
    onClose,
    onText,
    onDoctype: parser.declareEntities,
    onBadMarkup() {
      throw refusal(rootPrefix === null ? 'notMusicXml' : 'malformed');
    },
  });

  return {
    push(bytes) {
      decoder ??= new TextDecoder(
        getEncoding(bytes, { defaultEncoding: 'utf-8' }),
      );
      scanner.push(decoder.decode(bytes, { stream: true }));
      if (element.length > MAX_ELEMENT_CHARS) {
        throw refusal('tooComplex');
      }
      if (finished !== '') {
        parser.parse(finished).forEach(onElement);
        finished = '';
      }
    },
    finish() {
      if (rootPrefix === null) {
        throw refusal(decoder ? 'notMusicXml' : 'empty');
      }
      if (open.length > 0) {
        throw refusal('cutOff');
      }
    },
  };
}
