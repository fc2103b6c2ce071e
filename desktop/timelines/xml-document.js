// Serializes nested objects as an indented XML document. It builds no DOM, because a long take has over 100,000
// elements, and the companion answers no request while it writes them.

// XML 1.0 cannot represent these at all, not even as character references.
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu
const TEXT_ESCAPE_PATTERN = /[<>&]/g
// A parser replaces a literal tab or line break in an attribute with a space.
const ATTRIBUTE_ESCAPE_PATTERN = /[<>&"\t\n\r]/g
const REFERENCES = { '<': '&lt;', '>': '&gt;', '&': '&amp;', '"': '&quot;', '\t': '&#9;', '\n': '&#10;', '\r': '&#13;' }

const escapeValue = (value, pattern) =>
  String(value).replace(INVALID_CHARACTER_PATTERN, '').replace(pattern, (character) => REFERENCES[character])

/** `indent` is the line break and the tabs that precede the element's own tags. */
function formatElement (name, content, indent) {
  if (typeof content !== 'object') return `<${name}>${escapeValue(content, TEXT_ESCAPE_PATTERN)}</${name}>`
  const childIndent = `${indent}\t`
  let attributes = ''
  let children = ''

  function appendEntries (entries) {
    for (const [key, value] of Object.entries(entries)) {
      if (value === undefined) continue
      if (key.startsWith('@')) attributes += ` ${key.slice(1)}="${escapeValue(value, ATTRIBUTE_ESCAPE_PATTERN)}"`
      else if (key === '#children') value.forEach(appendEntries)
      else for (const child of [value].flat()) children += childIndent + formatElement(key, child, childIndent)
    }
  }

  appendEntries(content)
  return children ? `<${name}${attributes}>${children}${indent}</${name}>` : `<${name}${attributes}/>`
}

/**
 * An element's content is text, or an object. In an object, `@name` is an attribute, `#children` is a list of objects
 * whose elements follow in that order, and any other key is a child element, repeated for an array. An undefined
 * value is left out.
 */
export const serializeXml = (rootName, rootContent) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE ${rootName}>\n${formatElement(rootName, rootContent, '\n')}\n`
