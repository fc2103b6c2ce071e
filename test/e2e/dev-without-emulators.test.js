// `npm run dev` on a machine that cannot run the Firebase emulators.

import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { test } from 'node:test'

import { findFreePorts } from '#dev/firebase/emulator-project.js'
import { FIREBASE_SETTINGS_PATH } from '#dev/firebase/settings-path.js'

for (const [missingTool, commands] of [['Java', []], ['the Firebase CLI', ['java']]]) {
  test(`without ${missingTool}, npm run dev disables only seat loans, and says why`, async (context) => {
    const commandDirectory = await mkdtemp(join(tmpdir(), 'tallycut-path-'))
    for (const command of commands) await writeFile(join(commandDirectory, command), '#!/bin/sh\n', { mode: 0o755 })
    const [port] = await findFreePorts(1)
    const devProcess = spawn(process.execPath, ['dev/start.js', '--port', port], {
      env: { PATH: commandDirectory },
      stdio: ['pipe', 'pipe', 'inherit']
    })
    context.after(() => {
      devProcess.kill('SIGKILL')
      return rm(commandDirectory, { recursive: true })
    })

    let message
    for await (message of createInterface(devProcess.stdout)) if (/seat loans/i.test(message)) break

    assert.match(message, new RegExp(`^Seat loans are off, and everything else works: ${missingTool} is not installed`))
    const fetchPath = (path) => fetch(`http://127.0.0.1:${port}${path}`)
    assert.deepEqual(await (await fetchPath(FIREBASE_SETTINGS_PATH)).json(), { projectId: '' })
    assert.equal((await fetchPath('/')).status, 200)
  })
}
