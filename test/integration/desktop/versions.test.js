// A companion and a phone from different releases.

import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { CATALOG_FORMAT } from '#core/library/desktop-access/catalog-format.js'
import { PROTOCOL } from '#core/link/handshake/protocol.js'
import { getCompanionText } from '#desktop/page/companion-texts.js'
import { parseCatalog } from '#desktop/phones/catalog-client.js'
import { PROTOCOLS_BY_RELEASE } from '#dev/stand-ins/protocols.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { waitUntil } from '#test/support/wait-until.js'
import { getCodeText } from '#views/texts/code-texts.js'

describe('protocol versions', { concurrency: true }, () => {
  for (const [release, companionPattern, phoneTitle] of [
    ['older', /^Update Tallycut on the phone\./, 'Update Tallycut on this device'],
    ['newer', /^Update Tallycut on this computer\./, 'Update Tallycut on the computer that is connecting']
  ]) {
    test(`both screens say which to update when the phone is ${release}`, async (context) => {
      const rig = await createDesktopRig(context)
      const phone = await rig.addPhone({ services: { protocol: PROTOCOLS_BY_RELEASE[release] } })
      await rig.actions.addAddress(phone.getState().desktopAccess.addresses[0])
      await waitUntil(() => rig.getState().endpointCodes.length > 0)

      assert.match(getCompanionText({ code: rig.getState().endpointCodes[0] }).message, companionPattern)
      assert.equal(getCodeText(phone.getState().desktopAccess.versionProblem).title, phoneTitle)
    })
  }

  test('a later phone whose range includes the companion’s version pairs and imports', async (context) => {
    const rig = await createDesktopRig(context)
    const phone =
      await rig.addPhone({ services: { protocol: { ...PROTOCOL, maxVersion: 9, capabilities: ['depth'] } } })
    await phone.addClip()
    await rig.pairPhone(phone)
    await rig.importAll()
    await rig.waitForCompletion()

    assert.deepEqual(rig.listStatuses(), ['imported'])
  })

  test('a catalog’s unknown fields are left out', () => {
    const catalog = { recordings: [], edits: [] }
    const text = JSON.stringify({ formatVersion: CATALOG_FORMAT.version, data: { ...catalog, albums: [] } })
    assert.deepEqual(parseCatalog(text), catalog)
  })
})
