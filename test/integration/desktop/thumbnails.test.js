// The thumbnails of takes that are not imported, which the page requests as their cards appear.

import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { getGroup } from '#test/support/desktop-imports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { addDeckShoot } from '#test/support/desktop-shoot.js'
import { waitUntil } from '#test/support/wait-until.js'

async function requestHostThumbnail (context, prepareHost) {
  const rig = await createDesktopRig(context)
  const shoot = await addDeckShoot(rig)
  await prepareHost(shoot)
  await rig.pairPhone(shoot.host)
  await waitUntil(() => getGroup(rig)?.thumbnailId)
  const takeId = getGroup(rig).thumbnailId
  rig.actions.requestThumbnail(takeId)
  return { rig, host: shoot.host, takeId }
}

describe('thumbnails', { concurrency: true }, () => {
  test('a failed request is retried, and the page is told when the thumbnail has arrived', async (context) => {
    const { rig, takeId } = await requestHostThumbnail(context, ({ host, addTake }) => {
      const { mock } = context.mock.method(host.services.transcoder, 'createThumbnail')
      mock.mockImplementationOnce(async () => { throw new Error('no decoder is free') })
      return addTake()
    })

    await waitUntil(() => getGroup(rig).isThumbnailLoaded)
    assert.ok(rig.findThumbnail(takeId).length > 0)
  })

  test('the page’s request does not wait for the phone', async (context) => {
    let createThumbnail
    const { rig, takeId } = await requestHostThumbnail(context, ({ host, addTake }) => {
      createThumbnail = context.mock.method(host.services.transcoder, 'createThumbnail', () => new Promise(() => {}))
      return addTake()
    })

    await waitUntil(() => createThumbnail.mock.callCount() === 1)
    assert.deepEqual([getGroup(rig).isThumbnailLoaded, rig.findThumbnail(takeId)], [false, null])
  })

  test('a vault take’s thumbnail is withdrawn when the vault locks', async (context) => {
    const { rig, host, takeId } = await requestHostThumbnail(context, async ({ host, addTake }) => {
      await host.controllers.vault.setEnabled(true)
      await addTake({ isInVault: true })
      await waitUntil(() => host.getState().vault.encryptedPaths.length >= 3)
      await host.controllers.vault.unlockVault()
    })
    await waitUntil(() => getGroup(rig).isThumbnailLoaded)

    await host.controllers.vault.lockVault()
    await waitUntil(() => !getGroup(rig).isThumbnailLoaded)
    assert.equal(rig.findThumbnail(takeId), null)
  })
})
