// Serializes nested objects as an indented XML document.

import { DOMImplementation, XMLSerializer } from '@xmldom/xmldom'

// XML 1.0 cannot represent these at all, not even as character references.
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu

const formatText = (value) => String(value).replace(INVALID_CHARACTER_PATTERN, '')

/**
 * An element's content is text, or an object. In an object, `@name` is an attribute, `#children` is a list of objects
 * whose elements follow in that order, and any other key is a child element, repeated for an array. An undefined
 * value is left out.
 */
export function serializeXml (rootName, rootContent) {
  const implementation = new DOMImplementation()
  const document = implementation.createDocument(null, rootName, null)

  function appendEntries (element, content, indent) {
    for (const [key, value] of Object.entries(content)) {
      if (value === undefined) continue
      if (key.startsWith('@')) element.setAttribute(key.slice(1), formatText(value))
      else if (key === '#children') value.forEach((entries) => appendEntries(element, entries, indent))
      else [value].flat().forEach((childContent) => appendElement(element, key, childContent, indent))
    }
  }

  function appendElement (parent, name, content, indent) {
    parent.appendChild(document.createTextNode(indent))
    fillElement(parent.appendChild(document.createElement(name)), content, indent)
  }

  function fillElement (element, content, indent) {
    if (typeof content !== 'object') return element.appendChild(document.createTextNode(formatText(content)))
    appendEntries(element, content, `${indent}\t`)
    if (element.hasChildNodes()) element.appendChild(document.createTextNode(indent))
  }

  fillElement(document.documentElement, rootContent, '\n')
  const body = new XMLSerializer().serializeToString(document)
  return `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE ${rootName}>\n${body}\n`
}
