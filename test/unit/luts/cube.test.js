import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { parseCube, sampleLut } from '#core/capture/luts/cube.js'
import { assertColour } from '#test/support/bitmaps.js'
import { buildCubeText } from '#test/support/cube-files.js'
import { CUBE_VARIANTS } from '#test/support/cube-variants.js'
import { getCodeText } from '#views/texts/code-texts.js'

const TEXT = buildCubeText()
const FIRST_ROW = '0.000000 0.000000 0.000000'
const parseText = (text) => parseCube(Buffer.from(text))

test('sampling is trilinear, clamps its input and does not clamp its output', () => {
  const transform = ([red, green, blue]) => [red * green * blue, 2 * green - 0.5, red * blue]
  const lut = parseText(buildCubeText({ transform }))
  const level = fc.double({ min: 0, max: 1, noNaN: true })
  fc.assert(fc.property(fc.tuple(level, level, level), (rgb) => {
    assertColour(sampleLut(lut, rgb), transform(rgb), 1e-5)
  }), { seed: 1, examples: [[[0.9, 0.2, 0.53]]] })
  assertColour(sampleLut(lut, [-1, 9, 1]), [0, 1.5, 0], 0)
})

test('both dialects of the input domain are applied', () => {
  const parseWithHeader = (...header) => parseText(buildCubeText({ header }))
  assertColour(sampleLut(parseWithHeader('DOMAIN_MIN 0 -1 0', 'DOMAIN_MAX 2 1 4'), [1, 1, 1]), [0.25, 1, 0.5], 1e-6)
  const resolveLut = parseWithHeader('LUT_3D_INPUT_RANGE -1 3', 'LUT_IN_VIDEO_RANGE')
  assertColour(sampleLut(resolveLut, [0, 1, 2]), [0.75, 0.5, 0.25], 1e-6)
})

for (const [name, rewriteText] of Object.entries(CUBE_VARIANTS)) {
  test(`a file with ${name} gives the same LUT`, () => assert.deepEqual(parseText(rewriteText(TEXT)), parseText(TEXT)))
}

test('numbers may have a sign, an exponent, or no leading zero', () => {
  assert.deepEqual([...parseText(TEXT.replace(FIRST_ROW, '+1 -2.5E-1 .5')).table.subarray(0, 3)], [1, -0.25, 0.5])
})

test('a byte order mark and invalid UTF-8 in the title are accepted', () => {
  const lut = parseCube(Buffer.from(`\xef\xbb\xbfTITLE "\xe9t\xe9 #2" # note\n${TEXT}`, 'latin1'))
  assert.deepEqual(lut, { ...parseText(TEXT), title: '\ufffdt\ufffd #2' })
})

test('repeated or unknown metadata that changes no value is accepted, and the first title is kept', () => {
  const metadata = [
    'TITLE "First"', 'TITLE "Second"', 'LUT_3D_SIZE 17', 'VERSION 1.5', 'LUT_NAME "A"', 'Copyright: 2020'
  ]
  assert.deepEqual(parseText([...metadata, TEXT].join('\n')), { ...parseText(TEXT), title: 'First' })
})

const REFUSALS = {
  'an empty file': ['', /no LUT_3D_SIZE/],
  'a text file': ['Shopping list\n2 lemons\n', /no LUT_3D_SIZE/],
  'a video file': [Buffer.from('\0\0\0\x18ftypmp42\xff\xfe', 'latin1'), /no LUT_3D_SIZE/],
  'size 32': [TEXT.replace('SIZE 17', 'SIZE 32'), /size is 32\./],
  'a size that no memory holds': ['LUT_3D_SIZE 100000', /size is 100000\./],
  'a fractional size': [TEXT.replace('SIZE 17', 'SIZE 17.5'), /size is 17\.5\./],
  'two sizes': [`LUT_3D_SIZE 33\n${TEXT}`, /^Line 2 /],
  'an unknown keyword that may change the values': [`# note\r\nLUT_GAIN 2\r\n${TEXT}`, /^Line 2 /],
  'a 1D LUT': ['LUT_1D_SIZE 2\n0 0 0\n1 1 1', /is a 1D LUT/],
  'a 1D shaper': [`LUT_1D_SIZE 2\n${TEXT}`, /1D shaper/],
  'an empty domain': [`DOMAIN_MIN 0 1 0\n${TEXT}`, /minimum is not below/],
  'a missing row': [TEXT.replace(FIRST_ROW, ''), /needs 4,913 rows, and it has 4,912/],
  'an extra row': [TEXT + FIRST_ROW, /it has 4,914/],
  'text after the table': [`${TEXT}END`, /^Line 4915 /],
  'UTF-16LE': [Buffer.from(`\ufeff${TEXT}`, 'utf16le'), /UTF-16/],
  'UTF-16BE': [Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16(), /UTF-16/],
  'UTF-16 without a byte order mark': [Buffer.from(TEXT, 'utf16le'), /UTF-16/],
  ...Object.fromEntries(['0 0', '0 0 0 0', '0,5 0 0', 'NaN 0 0', '0x1 0 0', '0 1.2.3 0', '0 0 1e39', '0 - 0']
    .map((row) => [`the row "${row}"`, [TEXT.replace(FIRST_ROW, `0 0 0\n${row}`), /^Line 3 /]]))
}

for (const [name, [content, expectedCause]] of Object.entries(REFUSALS)) {
  test(`${name} is refused with its cause`, () => {
    assert.throws(() => parseText(content), (error) => {
      assert.equal(getCodeText(error).title, 'Not a valid cube LUT')
      assert.match(getCodeText(error).message, expectedCause)
      return true
    })
  })
}
