// Each page, sheet and dialog outside a shoot, first on a new phone and then on one whose names are as long as allowed.

import { MAX_NAME_LENGTH as MAX_TAKE_NAME_LENGTH } from '#core/library/takes/take-format.js'
import { MAX_NAME_LENGTH as MAX_DEVICE_NAME_LENGTH } from '#core/link/handshake/device-identity.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

import { createEditorDriver } from './editor-driver.js'

const TITLE = 'Episode twelve with the guest by the far window of the second studio and the band'
  .slice(0, MAX_TAKE_NAME_LENGTH)
const DEVICE_NAME = 'Interview guest by the far studio window'.slice(0, MAX_DEVICE_NAME_LENGTH)
export const USER_TEXTS = [TITLE, DEVICE_NAME]

const DATE = '2027-01-08T14:02:31.000Z'
const SEAT_EXPIRY_DATE = '2099-12-28T12:00:00.000Z'
const CLIP_SIZE = { width: 320, height: 180 }
const formatId = (digit) => `${digit}`.repeat(8) + '-0000-4000-8000-000000000000'

function buildTake ({ slots = [1, 2, 3, 4], ...fields }) {
  const take = buildReadyTake({ frameCount: 24, clips: slots.map((slot) => ({ slot, ...CLIP_SIZE })), ...fields })
  return { ...take, cameras: take.cameras.map((camera) => ({ ...camera, name: DEVICE_NAME })) }
}

const NAMED_TAKE = buildTake({
  number: 1,
  name: TITLE,
  switches: [{ atFrame: 8, slot: 2 }, { atFrame: 16, slot: 3 }],
  markers: [{ id: 'first', atMs: 200, source: 'button', label: TITLE }, { id: 'second', atMs: 800, source: 'voice' }]
})
const SHORT_TAKE = buildTake({ number: 2, slots: [1, 2], isStarred: true })
const UNALIGNED_TAKE = buildTake({ number: 5, slots: [1, 2] })
Object.assign(UNALIGNED_TAKE.clips[1], {
  isAligned: false,
  hasBluetoothMic: true,
  audioDelayMs: 180,
  measuredAudioDelay: { delayMs: 180, referenceCount: 1, isReviewed: false }
})
const EMPTY_TAKE = buildTake({ number: 3, slots: [] })
const RECEIVING_TAKE = buildTake({ number: 4, slots: [1, 2] })
for (const clip of RECEIVING_TAKE.clips) Object.assign(clip, { proxyPath: null, proxyBytesTotal: 3 })
RECEIVING_TAKE.status = 'receiving'

const DEVICES = [['phone', DEVICE_NAME], ['tablet', 'Deck'], ['desktop', DEVICE_NAME]].map(([kind, name], index) =>
  ({ id: formatId(index + 1), name, kind, pairedAt: DATE, publicKey: '', trusted: true }))

const RECORDINGS = [{ hostDeviceId: DEVICES[0].id }, { hostDeviceId: DEVICES[1].id }, { hostDeviceId: null }]
  .map((take, index) => ({
    id: formatId(index + 1),
    createdAt: `2027-01-08T14:0${3 - index}:00.000Z`,
    path: UNALIGNED_TAKE.clips[0].proxyPath,
    type: 'video',
    status: 'complete',
    sizeBytes: 6.2e9,
    width: 3840,
    height: 2160,
    fps: 29.97,
    colour: 'SDR',
    durationMs: 4_000_000,
    offsetMs: 0,
    skewPpm: 0,
    isProxyNeeded: index === 0,
    proxy: { id: formatId(index + 1), sizeBytes: 1 },
    copies: index === 1 ? [{ location: 'desktop' }, { location: 'files' }] : [],
    take: { id: formatId(index + 1), number: 12, slot: 2, fps: 29.97, ...take }
  }))

const LUTS = [TITLE, 'Warm'].map((name, index) =>
  ({ id: formatId(index + 1), name, title: DEVICE_NAME, size: 33, swatchColours: Array(6).fill('gray') }))

const LOANS = [['ABCDEFGHJKMN', null], ['PQRSTVWXYZ23', formatId(1)]].map(([code, redeemedBy]) =>
  ({ code, days: 14, issuedAt: '2099-12-20T12:00:00.000Z', redeemedBy, expiresAt: redeemedBy && SEAT_EXPIRY_DATE }))

const SEAT = {
  code: LOANS[0].code,
  requestId: formatId(1),
  expiresAt: SEAT_EXPIRY_DATE,
  verifiedAt: DATE,
  wallTimeMs: Date.now(),
  monotonicUs: 0
}

/**
 * Returns `{ name, open, mainButtons, pinnedButtons }` for each scene. They run in order, and `open` starts on the
 * previous scene. `mainButtons` must need no scrolling at the default text size, and `pinnedButtons` with large text.
 */
export function listHomeScenes (phone) {
  const dispatchAction = (type, payload) =>
    phone.evaluateApp(({ runtime }, action) => { runtime.store.dispatch(action) }, { type, payload })
  const callController = (...call) =>
    phone.evaluateApp(({ runtime }, [name, action, ...args]) => runtime.controllers[name][action](...args), call)
  // A key press is never taken for the second half of a double tap.
  async function pressButtons (...names) {
    for (const name of names) await phone.getButton(name).last().press('Enter')
  }
  // Playwright's own click would scroll the frame of a sheet that is still sliding in.
  const clickControl = (role, name) => phone.screen.getByRole(role, { name }).first().dispatchEvent('click')
  const openRoutes = (...routes) => phone.evaluateApp(({ navigationRef }, routes) =>
    navigationRef.current.reset({ routes }), routes)
  const openTab = (screen) => openRoutes({ name: 'Home', params: { screen } })
  const openPage = (name, params) => openRoutes({ name: 'Home' }, { name, params })
  const openTake = ({ id }) => openPage('Editor', { takeId: id })
  const updateExport = (changes) => dispatchAction('export/updateExport', changes)
  const dismissNotices = () => phone.evaluateApp(({ runtime: { controllers, store } }) => {
    for (const { id } of store.getState().notices) controllers.notices.dismissNotice(id)
  })
  const setSeat = (estimatedAt) => dispatchAction('entitlement/updateCache', {
    purchaseState: 'none', lentCodes: [], seat: { ...SEAT, estimatedAt }
  })
  const answerPrompt = () => phone.pressButton('Recognise me')

  async function fillPhone () {
    await phone.setControls({ isPro: true, isOffline: true })
    for (const take of [NAMED_TAKE, SHORT_TAKE, UNALIGNED_TAKE]) await createEditorDriver(phone).storeTake(take)
    for (const take of [EMPTY_TAKE, RECEIVING_TAKE]) await callController('takes', 'createTake', take)
    const projectId = await callController('projects', 'joinTakes', [NAMED_TAKE.id, SHORT_TAKE.id])
    await callController('projects', 'renameProject', projectId, TITLE)
    await callController('devices', 'renameLocalDevice', DEVICE_NAME)
    await dispatchAction('devices/setDevices', DEVICES)
    await dispatchAction('recordings/setEntities', RECORDINGS)
    await dispatchAction('luts/setEntities', LUTS)
    await dispatchAction('entitlement/updateCache', { lentCodes: LOANS })
    const host = { deviceId: DEVICES[0].id, name: DEVICE_NAME, role: 'lead' }
    await dispatchAction('membership/updateMembership', {
      lastShoot: { role: 'camera', host, cameraIds: [], remoteIds: [] }
    })
  }

  const createScene = (name, steps, mainButtons, pinnedButtons) =>
    ({ name, mainButtons, pinnedButtons, async open () { for (const step of steps) await step() } })
  const createPageScene = (name, routeName, mainButtons) => createScene(name, [() => openPage(routeName)], mainButtons)
  const createButtonScene = (name, buttonNames, mainButtons) =>
    createScene(name, [() => pressButtons(...buttonNames)], mainButtons)

  return [
    createScene('Shoot, new', [() => openTab('Shoot')], [/^Camera/, /^Lead Camera/, /^Deck/, /^Remote/]),
    createButtonScene('upgrade dialog', [/^Lead Camera/], ['See Pro']),
    createScene('Takes, empty', [() => openTab('Takes')], ['Start a shoot']),
    createScene('Settings, new', [() => openTab('Settings')]),
    createPageScene('Pro, free', 'Pro', [/^Buy Pro/]),
    createScene('Pro, offline', [() => phone.setControls({ isOffline: true }), () => pressButtons(/^Buy Pro/)]),
    createPageScene('Lend, free', 'LendSeat', ['See Pro']),
    createPageScene('Redeem', 'RedeemSeat', ['Redeem']),
    createButtonScene('Redeem, refused', ['Redeem'], ['Redeem']),
    createPageScene('Voice', 'Voice'),
    createPageScene('LUTs, empty', 'Luts', ['Import a LUT']),
    createScene('LUTs, refused', [
      () => dispatchAction('luts/updateImport', { problem: { code: 'documents/read-failed' } })
    ], ['Import a LUT']),
    createPageScene('Devices, empty', 'Devices'),
    createPageScene('Recordings, empty', 'Recordings'),
    createPageScene('Desktop, empty', 'Desktop'),
    createPageScene('Vault, off', 'Vault'),
    createPageScene('Restore the vault', 'RestoreVault', ['Restore']),
    createPageScene('Privacy', 'Privacy'),

    createScene('Shoot, filled', [fillPhone, () => openTab('Shoot')]),
    createScene('Takes', [() => openTab('Takes')]),
    createButtonScene('remove project dialog', [`Remove ${TITLE}`], ['Remove']),
    createButtonScene('delete take dialog', ['Cancel', 'Delete take 1'], ['Delete']),
    createButtonScene('Takes, selecting', ['Cancel', 'Select', 'Select all'], ['Join 5 takes']),
    createScene('Editor, no video', [() => openTake(EMPTY_TAKE)], ['Delete take']),
    createScene('Editor, receiving', [() => openTake(RECEIVING_TAKE)]),
    createScene('Editor, two cameras', [() => openTake(SHORT_TAKE)], ['Play', 'Split', 'Auto cut', 'Sound camera']),
    createButtonScene('markers sheet, empty', ['Markers']),
    createScene('Editor, with notes', [() => openTake(UNALIGNED_TAKE)], ['Play', 'Undo fix', 'Split']),
    createButtonScene('sound sheet, Bluetooth', ['Sound camera']),
    createScene('Editor, on a cut', [
      () => openTake(NAMED_TAKE), () => pressButtons('Next cut')
    ], ['Play', 'Sound camera']),
    createScene('Editor, with a notice', [
      () => callController('notices', 'showNotice', 'editor/too-few-microphones')
    ], ['Dismiss', /^Switch to camera 1/, 'Play', 'Split']),
    createScene('trim dialog', [dismissNotices, () => pressButtons('Trim')], ['Trim end', 'Cancel']),
    createButtonScene('auto cut dialog', ['Cancel', 'Auto cut'], ['Cut by speaker']),
    createButtonScene('markers sheet', ['Cancel', 'Markers']),
    createButtonScene('marker label dialog', ['Label marker 1'], ['Save']),
    createButtonScene('sync sheet', ['Cancel', 'Close', 'Sync'], ['Sync by sound']),
    createButtonScene('rename dialog', ['Close', 'Rename'], ['Save']),
    createButtonScene('sound sheet', ['Cancel', 'Sound camera']),
    createScene('mix sheet', [() => callController('editor', 'setSoundMode', NAMED_TAKE.id, 'mix')]),
    createScene('export options', [() => pressButtons('Close', 'Export options')], ['Export'], ['Export']),
    createScene('Editor, range', [
      () => pressButtons('Close'), () => clickControl('switch', 'Range'), () => pressButtons('Next cut')
    ]),
    createScene('export options, range', [
      () => pressButtons('Export'), () => clickControl('radio', '9:16')
    ], ['Export'], ['Export']),
    createScene('export, rendering', [
      () => updateExport({ status: 'rendering', fraction: 0.42, secondsLeft: 4000 })
    ], ['Cancel']),
    createScene('export, failed', [
      () => updateExport({
        status: 'failed', problem: { code: 'export/no-space', params: { requiredBytes: 2e9, freeBytes: 1e9 } }
      })
    ], ['Export again']),
    createScene('export, damaged copy', [
      () => updateExport({
        problem: { code: 'editor/damaged-proxy', params: { slot: 1, path: NAMED_TAKE.clips[0].proxyPath } }
      })
    ], ['Replace this copy']),
    createButtonScene('replace copy dialog', ['Replace this copy'], ['Replace']),
    createScene('export, not saved', [
      () => pressButtons('Cancel'),
      () => phone.setControls({ isPhotoLibraryDenied: true }),
      () => callController('exporter', 'startExport', NAMED_TAKE.id, { range: { startFrame: 0, endFrame: 2 } })
    ], ['Save to Files']),
    createButtonScene('discard dialog', ['Close'], ['Discard']),
    createScene('export, saved', [
      () => phone.setControls({ isPhotoLibraryDenied: false }), () => pressButtons('Keep', 'Save to photo library')
    ], ['Share']),
    createScene('Editor, project', [() => openTab('Takes'), () => pressButtons(new RegExp(`^${TITLE},`))]),
    createButtonScene('project sheet', ['Takes']),
    createScene('Editor, empty project', [
      () => pressButtons('Close'), () => callController('takes', 'deleteTakes', [NAMED_TAKE.id, SHORT_TAKE.id])
    ]),

    createPageScene('Recordings', 'Recordings'),
    createButtonScene('Recordings, open', [/^Take 12/]),
    createButtonScene('Recordings, selecting', ['Select', 'Select all'], ['Delete 3']),
    createButtonScene('delete recordings dialog', ['Delete 3'], ['Delete files']),
    createPageScene('Devices', 'Devices'),
    createButtonScene('forget dialog', [`Forget ${DEVICE_NAME}`], ['Forget']),
    createButtonScene('rename device dialog', ['Cancel', 'Rename this device'], ['Save']),
    createPageScene('Desktop', 'Desktop'),
    createPageScene('LUTs', 'Luts'),
    createButtonScene('delete LUT dialog', [`Delete ${TITLE}`], ['Delete']),
    createPageScene('Pro, bought', 'Pro'),
    createPageScene('Lend', 'LendSeat', ['Create code']),
    createButtonScene('cancel code dialog', [/^Cancel ABCD/], ['Cancel code']),
    createPageScene('Diagnostics', 'Diagnostics', ['Share log']),
    createButtonScene('clear log dialog', ['Clear log'], ['Clear']),
    createButtonScene('Diagnostics, empty', ['Clear']),
    createScene('Vault, recovery code', [
      () => openPage('Vault'), () => clickControl('switch', /^Keep new/), answerPrompt,
      () => phone.getButton('I have a copy').waitFor()
    ], ['I have a copy']),
    createButtonScene('Vault, code check', ['I have a copy'], ['Confirm']),
    createButtonScene('Vault, on', ['Show the code again', 'Hide the code']),
    createScene('Recordings, locked', [
      () => callController('vault', 'lockVault'),
      () => dispatchAction('recordings/setEntities', [{ ...RECORDINGS[0], isInVault: true }]),
      () => openPage('Recordings'),
      () => pressButtons(/^Take 12.*Interview/)
    ]),
    createPageScene('Vault, with items', 'Vault'),
    createScene('Redeem, accepted', [
      () => openPage('RedeemSeat'),
      () => dispatchAction('entitlement/setRequest', {
        name: 'redeem', outcome: { code: 'seat-loan/redeemed', params: { expiresAt: DATE } }
      })
    ], ['Done']),
    createScene('Settings, with a notice', [
      () => openTab('Settings'), () => callController('notices', 'showNotice', 'vault/key-lost')
    ]),
    createScene('Pro, borrowed', [
      dismissNotices, () => phone.setControls({ isPro: false }), () => setSeat(DATE), () => openPage('Pro')
    ]),
    createScene('Pro, seat ended', [() => setSeat(SEAT_EXPIRY_DATE)], ['Check with the server'])
  ]
}
