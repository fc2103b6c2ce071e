import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import {
  CODE_LENGTH, findLoanCode, formatLoanCode, generateLoanCode, parseLoanCode
} from '#core/device/entitlement/loan-rules.js'

test('a code holds 60 bits: every character is one of 32, with equal probability', () => {
  const characters = Array.from({ length: 256 }, (_, byte) => generateLoanCode(() => [byte]))
  const alphabet = [...new Set(characters)]
  const { length } = generateLoanCode((byteCount) => new Uint8Array(byteCount))

  assert.equal(length * Math.log2(alphabet.length), 60)
  for (const character of alphabet) assert.equal(characters.filter((other) => other === character).length, 8)
  assert.doesNotMatch(alphabet.join(''), /[ILOU]/)
})

test('case, spaces and dashes do not matter', () => {
  const byteArrays = fc.uint8Array({ minLength: CODE_LENGTH, maxLength: CODE_LENGTH })
  const separators = fc.constantFrom('', ' ', '-', ' - ', '–', '—', '\u00a0', '\n')

  fc.assert(fc.property(byteArrays, separators, (bytes, separator) => {
    const code = generateLoanCode(() => bytes)
    assert.equal(parseLoanCode(formatLoanCode(code).toLowerCase().replaceAll('-', separator) + separator), code)
  }), { seed: 1 })
})

test('letters that resemble digits are read as those digits', () => {
  assert.equal(parseLoanCode('OoIi-Ll01-ABCD'), '00111101ABCD')
})

test('a code is found in a message, but never cut out of a longer one', () => {
  assert.equal(findLoanCode('Your code is abcd-efgh-jkmn.'), 'ABCDEFGHJKMN')
  for (const text of ['ABCD-EFGH-JKMNP', '0ABCD-EFGH-JKMN', 'ABCD-EFGH-JKMN-PQRS']) {
    assert.equal(findLoanCode(text), null, text)
  }
})

test('other text is not a code', () => {
  for (const text of ['', 'ABCD-EFGH-JKM', 'ABCD-EFGH-JKMNP', 'ABCD-EFGH-JKMU', 'ABCD/EFGH/JK', 'ABCD-EFGH-JK😀']) {
    assert.equal(parseLoanCode(text), null, text)
  }
})
