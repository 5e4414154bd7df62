// Accessors for the ordered elements of fast-xml-parser: {name: [children],
// ':@': attributes}. All of them accept a missing element.

export function nameOf(element) {
  return Object.keys(element)[0];
}

/** The children of an element, whatever its name. */
export function childrenOf(element) {
  return element ? element[nameOf(element)] : [];
}

export function childrenNamed(element, name) {
  return childrenOf(element).filter((child) => name in child);
}

/** The children by name. Of several with one name, the last is kept. */
export function fieldsOf(element) {
  const fields = {};
  childrenOf(element).forEach((child) => {
    fields[nameOf(child)] = child;
  });
  return fields;
}

export function textOf(element) {
  return childrenOf(element)[0]?.['#text'] ?? '';
}

/** The number in an element: `fallback` if it is empty, NaN if it is text. */
export function numberOf(element, fallback) {
  const text = textOf(element);
  return text === '' ? fallback : Number(text);
}

export function attributeOf(element, name) {
  return element?.[':@']?.[name];
}
