import assert from 'node:assert/strict'
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'

import { getStagingDirectory, removeTemporaryFiles } from '#platform/storage/temporary-files.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createAdapterPhone } from '#test/support/adapter-phone.js'

test('a launch removes the temporary photos and the staged share, and nothing else', async (context) => {
  const { loadLibrary, temporaryDirectory } = createAdapterPhone(context, { platform: 'ios' })
  const library = loadLibrary('@dr.pogodin/react-native-fs')
  const uuid = '3F2504E0-4F89-41D3-9A0C-0305E82C3301'
  const photoNames = [
    `${uuid}.heic`, `${uuid}.jpeg`, `${uuid}.jpg`, `${uuid}.dng`, 'VisionCamera_1.jpg', 'nitro_image_2.jpg'
  ]
  const keptNames = ['VisionCamera_busy.jpg', 'http-cache']
  for (const name of [...photoNames, ...keptNames]) writeFileSync(join(temporaryDirectory, name), '')
  mkdirSync(getStagingDirectory(library))
  const logger = createFakeLogger()
  const unlink = async (location) => location.includes('busy') ? assert.fail('EBUSY') : library.unlink(location)

  await removeTemporaryFiles({ fileSystem: { ...library, unlink }, logger })
  assert.deepEqual(readdirSync(temporaryDirectory).sort(), keptNames)
  assert.deepEqual([existsSync(getStagingDirectory(library)), logger.warnings.length], [false, 1])
})
