// Checks that the `domain/reason` codes in the JavaScript and native sources match the tables of user text.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'

import { MESSAGE_TYPES } from '#core/message-types.js'
import { COMPANION_TEXTS } from '#desktop/page/companion-texts.js'
import { CODE_TEXTS } from '#views/texts/code-texts.js'

// Strings that only have the form of a code: MIME types, MP4 box paths, packages, the handshake's label and other
// message types.
const NON_CODE_PATTERN = /^(application|audio|font|image|text|video|mdia|firebase)\/|^link\/1$/
const OTHER_MESSAGE_TYPES = [
  'link/command-result', 'link/violation-report', 'desktop/get-catalog', 'desktop/confirm-copy', 'desktop/retract-copy',
  'desktop/get-thumbnail', 'desktop/get-gains', 'watch/status'
]

const CODES_WITHOUT_TEXT = [
  // A failed connection is shown by its effect, as a `pairing/*`, `route/*` or `link/peer-*` code.
  'link/cancelled', 'link/connect-failed', 'link/connection-lost', 'link/group-failed', 'link/heartbeat-timeout',
  'link/join-denied', 'link/join-failed', 'link/listen-failed', 'link/local-network-denied', 'link/message-too-large',
  'link/port-in-use', 'link/queue-overflow',
  // Shown as the reason of a camera's state.
  'camera/interrupted', 'camera/stalled',
  // Only logged.
  'notifications/failed',
  // Defects, which are shown as `app/unexpected`.
  'native/failed', 'session/invalid-journal', 'storage/invalid-path'
]

function readSource (...directories) {
  return directories.flatMap((directory) => {
    const directoryUrl = new URL(`../../../${directory}/`, import.meta.url)
    return readdirSync(directoryUrl, { recursive: true })
      .filter((path) => /\.(jsx?|swift|kt)$/.test(path) && !path.endsWith('-texts.js'))
      .map((path) => readFileSync(new URL(path, directoryUrl), 'utf8'))
  }).join('\n').replace(/^\s*(\/\/|\/?\*).*| from '.*/gm, '')
}

// A literal that ends in a hyphen is a prefix of codes.
const listCodes = (source) => [...new Set(source.match(/(?<=['"])[a-z-]+\/[a-z0-9-]*[a-z0-9](?=['"])/g))]
  .filter((code) => !NON_CODE_PATTERN.test(code) && !OTHER_MESSAGE_TYPES.includes(code) && !(code in MESSAGE_TYPES))

/** A code is either written whole, or built from its reason by a template literal that starts with its domain. */
function isCodeUsed (source, code) {
  const [domain, reason] = code.split('/')
  const isBuilt = source.includes(`\`${domain}/$`) && source.includes(`'${reason}'`)
  return isBuilt || source.includes(`'${code}'`) || source.includes(`"${code}"`)
}

const appSource = readSource('src', 'ios/Tallycut', 'android/app/src/main/java')

for (const [programName, source, textsByCode] of [
  ['the app', appSource, CODE_TEXTS],
  ['the desktop companion', appSource + readSource('desktop'), COMPANION_TEXTS]
]) {
  test(`every code of ${programName} has a text, except those that are never shown`, () => {
    assert.deepEqual(listCodes(source).filter((code) => !(code in textsByCode)).sort(), CODES_WITHOUT_TEXT.toSorted())
  })

  test(`every text of ${programName} has a code that is used`, () => {
    assert.deepEqual(Object.keys(textsByCode).filter((code) => !isCodeUsed(source, code)), [])
  })
}
