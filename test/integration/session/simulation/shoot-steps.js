// The random steps of a simulated shoot: what its users do, and what goes wrong.

import { selectRole } from '#core/peers/membership/membership-slice.js'
import { getJournalCopyPath } from '#core/shoot/journal/journal-copies.js'
import { createJournalStore, getHostJournalPath } from '#core/shoot/journal/journal-store.js'
import { selectCameras, selectCurrentTake, selectIsRolling } from '#core/shoot/session/session-selectors.js'

const loadJournal = ({ services: { clock, logger, mediaStore }, controllers: { notices } }, getPath, takeId) =>
  createJournalStore({ clock, logger, mediaStore, notices, getPath }).loadJournal(takeId)

export function createShootSteps ({ random, oracle, host, devices }) {
  const members = devices.filter((device) => device !== host)
  const pickDevice = () => random.pickItem(devices)
  const pickCamera = () => random.pickItem(host.select(selectCameras))

  /** Starts the app if it is not running, and taps Resume if it does not re-enter its role by itself. */
  async function startApp (device) {
    if (device.isRunning()) return
    await device.startApp()
    if (device === host) oracle.subscribeToHost(host)
    if (!device.select(selectRole)) device.controllers.membership.resumeLastShoot()
  }

  function pressButton (actionName) {
    const device = random.getBoolean() ? host : pickDevice()
    if (device.isRunning()) device.controllers.session[actionName]()
  }

  function operateSwitcher (runAction) {
    if (host.isRunning()) oracle.recordSwitches(host, () => runAction(host.controllers.session))
  }

  // The host dies and loses the end of its journal, possibly all of it, while some member holds a full copy.
  async function truncateHostJournal () {
    const takeId = host.isRunning() && host.select(selectCurrentTake)?.id
    if (!takeId) return
    // Equal states would not prove it: a copy can lack both a switch and its undo.
    const { versionVector } = (await loadJournal(host, getHostJournalPath, takeId)).getVersion()
    const copies = await Promise.all(members.map((member) => loadJournal(member, getJournalCopyPath, takeId)))
    if (copies.every((copy) => copy.isBehind(versionVector))) return
    const { mediaStore } = host.services
    const path = getHostJournalPath(takeId)
    host.killApp()
    await mediaStore.truncate(path, random.getInteger(0, await mediaStore.getSizeBytes(path)))
    await startApp(host)
  }

  function restartApp () {
    const device = pickDevice()
    device.killApp()
    return startApp(device)
  }

  async function endFaults () {
    for (const device of devices) {
      device.services.link.setInRange(true)
      await startApp(device)
    }
  }

  const weightedSteps = [
    [24, () => operateSwitcher((session) => session.switchAngle({ slot: pickCamera()?.slot }))],
    [3, () => operateSwitcher((session) => session.undoSwitch())],
    [5, () => pressButton('addMarker')],
    [2, () => pressButton('stopTake')],
    [2, () => pickDevice().services.link.dropConnections()],
    [2, () => pickDevice().services.link.setInRange(false)],
    [1, () => pickDevice().killApp()],
    [3, restartApp],
    [1, truncateHostJournal],
    [5, endFaults]
  ].flatMap(([weight, step]) => Array(weight).fill(step))

  return {
    endFaults,
    runRandomStep () {
      const startsTake = !host.select(selectIsRolling) && random.getBoolean(0.3)
      return startsTake ? pressButton('startTake') : random.pickItem(weightedSteps)()
    }
  }
}
