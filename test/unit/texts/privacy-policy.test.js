import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '#views/texts/privacy-policy.js'

test("the policy for the stores' listings is the one in the app", () => {
  const blocks = readFileSync('docs/privacy.md', 'utf8').trim().split('\n\n').map((block) =>
    block.replaceAll('\n', ' '))
  const sectionBlocks = PRIVACY_SECTIONS.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs])
  assert.deepEqual(blocks, ['# Privacy policy', PRIVACY_SUMMARY, ...sectionBlocks])
})
