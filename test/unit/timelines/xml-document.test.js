import assert from 'node:assert/strict'
import { test } from 'node:test'

import { Document } from '@xmldom/xmldom'

import { serializeXml } from '#desktop/timelines/xml-document.js'
import { findAll, parseXml, readText } from '#test/support/timelines/xml-elements.js'

test('markup characters in text and attributes are read back unchanged, and invalid characters are removed', () => {
  const text = '<a href="x">&amp; \'\t\n]]> 😀'
  const root = parseXml(serializeXml('root', { '@name': `${text}\r\0`, name: `${text}\0\ud800` }))

  assert.equal(root.getAttribute('name'), `${text}\r`)
  assert.equal(readText(root, 'name'), text)
})

test('serializing 1,000 elements creates no DOM element', (context) => {
  const createElement = context.mock.method(Document.prototype, 'createElement')
  const text = serializeXml('root', { item: Array.from({ length: 1000 }, (_, index) => ({ '@id': index })) })

  assert.equal(createElement.mock.callCount(), 0)
  assert.equal(findAll(parseXml(text), 'item').length, 1000)
})
