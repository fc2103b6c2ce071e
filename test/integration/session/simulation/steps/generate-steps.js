// Chooses the steps of a random shoot. It looks at the phones before each choice, so that most steps have an effect.

import { selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'
import {
  selectCameras, selectInterruption, selectIsRolling, selectOnAirSlot
} from '#core/shoot/session/session-selectors.js'

import { LINK_PROFILES } from '../link-conditions.js'
import { isAwake } from '../simulated-phone.js'
import { DISK_FAULTS } from './device-steps.js'

const CHOICE_COUNT = 18
const MAX_PHONE_COUNT = 5
// Short delays put a fault inside a write or a round trip; long ones let heartbeats time out.
const MAX_DELAYS_MS = [10, 10, 100, 100, 300, 500, 1000, 1500, 2000, 7000]
const MAX_WALL_STEPS_MS = [0, 1000, 400_000, 100_000_000]
// Each shoot uses only this many groups of choices beside the first, so that their faults coincide more often.
const GROUP_COUNT = 4

const createStep = (type, phone, options) => ({ type, phone: phone.index, ...options })

/** Returns `[weight, ...steps]` for each way in which `phone` is not taking part. */
function listRecoveries ({ phone, host, hasHost, random }) {
  const { isInRange, diskFault, call } = phone.conditions
  if (!isAwake(phone)) return [[12, createStep('openApp', phone), createStep('resumeLastShoot', phone)]]
  return [
    !isInRange && [4, createStep('setInRange', phone, { isInRange: true })],
    diskFault && [6, createStep('setDiskFault', phone, { fault: null })],
    call && [6, createStep('setCall', phone, { call: null })],
    phone.select(selectInterruption) && [8, createStep(random.pickItem(['resumeTake', 'declineResume']), phone)],
    !phone.select(selectRole) && [12, createStep('resumeLastShoot', phone)],
    !hasHost && phone !== host && [6, createStep('joinHost', phone, { peer: host.index, role: 'camera' })]
  ].filter(Boolean)
}

/** Returns, by group, `[weight, ...steps]` for each choice. */
function listChoices ({ phones, findHost, findPhone }, random) {
  const phone = random.pickItem(phones)
  const host = random.pickItem(phones.filter((other) => other.select(selectIsHost))) ?? phones[0]
  const member = random.pickItem(phones.filter((other) => other !== host))
  const operator = random.getBoolean(0.7) ? host : phone
  const isRolling = host.select(selectIsRolling)
  const [hostRole, age] = [random.pickItem(['lead', 'lead', 'deck']), random.getInteger(0, 2)]
  const wallStepMs = Math.round(random.pickItem(MAX_WALL_STEPS_MS) * random.getNumber(-1, 1)) || 0
  const createJoin = (joiner, { index }) =>
    createStep('joinHost', joiner, { peer: index, role: random.getBoolean(0.8) ? 'camera' : 'remote' })
  const offAirPhone = findPhone(random.pickItem(host.select(selectCameras)
    .filter(({ slot, connection }) => connection === 'connected' && slot !== host.select(selectOnAirSlot)))?.deviceId)
  const startDelayMs = random.pickItem([5, 600, 2500, 2500])
  const spare = { index: Math.min(phones.length, MAX_PHONE_COUNT - 1) }
  const recordType = random.pickItem(['recording', 'take'])
  return {
    shoot: [
      [isRolling || !isAwake(host) ? 0 : 20, createStep('startTake', operator, { delayMs: startDelayMs })],
      [isRolling ? 7 : 0, createStep('stopTake', operator)],
      [isRolling && offAirPhone ? 20 : 1, createStep('switchAngle', host, { peer: (offAirPhone ?? phone).index })],
      [1, createStep('undoSwitch', host)],
      [isRolling ? 3 : 0, createStep('addMarker', phone)],
      [1, createStep('stopLocalRecording', member)],
      [1, createStep('startTake', member)],
      [isRolling ? 0.1 : 0, createStep('checkMinutesLeft', host)],
      [2, { type: 'setLink', profile: random.pickItem(Object.keys(LINK_PROFILES)) }],
      ...phones.flatMap((other) =>
        listRecoveries({ phone: other, host, hasHost: other.select(selectIsHost) || findHost(other), random }))
    ],
    roles: [
      [2, createStep('enterRole', member, { role: hostRole }), createJoin(host, member)],
      [2, createStep('enterRole', phone, { role: hostRole })],
      [2, createStep('leaveShoot', member), createJoin(spare, host)],
      [2, createJoin(spare, host)],
      [2, createJoin(member, host)],
      [2, createStep('leaveShoot', phone)],
      [1, createStep('removeMember', host, { peer: member.index })],
      [1, createStep('deleteTrustedDevice', host, { peer: member.index })],
      [1, createStep('deleteTrustedDevice', member, { peer: host.index })]
    ],
    range: [
      [6, createStep('setInRange', phone, { isInRange: false })],
      [3, createStep('setInRange', member, { isInRange: false }), createStep('stopTake', host)],
      [2, createStep('dropConnections', phone)]
    ],
    power: [
      [3, createStep('killApp', phone)],
      [5, createStep('rebootPhone', phone, { wallStepMs })],
      [2, createStep('losePower', phone, { wallStepMs, byteCount: random.getInteger(1, 5000) })],
      [3, createStep('sleepPhone', phone)],
      [2, { type: 'sleepAllPhones', durationMs: random.pickItem([20_000, 70_000, 2_000_000]) }],
      [2, createStep('stepWallClock', phone, { wallStepMs })],
      [3, createStep('setCall', phone, { call: random.pickItem(['camera', 'microphone']) })]
    ],
    disk: [[8, createStep('setDiskFault', phone, { fault: random.pickItem(DISK_FAULTS) })]],
    records: [
      [3, createStep('truncateRecord', recordType === 'take' ? host : phone, {
        recordType, age, losesBackup: random.getBoolean(0.3)
      })],
      [1, createStep('truncateJournal', host, { fraction: random.getInteger(0, 99) / 100 })],
      [2, createStep('forgeEvent', member, { eventType: random.pickItem(['stop', 'switch', 'start']) })],
      [1, createStep('violateProtocol', member)]
    ],
    library: [
      [3, createStep('deleteTake', host, { age })],
      [2, createStep('deleteRecording', phone, { age })],
      [1, createStep('continueWithoutCamera', host, { peer: member.index })],
      [1, createStep('exportTake', host)]
    ],
    vault: [
      [5, createStep('setVault', phone, { isOn: !phone.conditions.isVaultOn })],
      [1, createStep('unlockVault', phone)],
      [phone.conditions.isVaultOn ? 3 : 0, createStep('removeScreenLock', phone)],
      [phone.conditions.isVaultOn ? 3 : 0, createStep('failSettingsRead', phone)]
    ]
  }
}

function pickWeighted (choices, random) {
  let remainingWeight = random.getNumber(0, choices.reduce((sum, [weight]) => sum + weight, 0))
  return choices.find(([weight]) => (remainingWeight -= weight) < 0).slice(1)
}

/** Each step must have run before the next is requested. */
export function * generateSteps (simulation, random) {
  const role = random.pickItem(['lead', 'lead', 'deck'])
  yield { type: 'enterRole', phone: 0, role }
  const cameraCount = random.pickItem([1, 1, 1, 2, 2, 3])
  for (let phone = 1; phone <= cameraCount; phone++) yield { type: 'joinHost', phone, peer: 0, role: 'camera' }
  yield { type: 'setLink', profile: random.pickItem(Object.keys(LINK_PROFILES)), delayMs: random.getInteger(0, 1000) }
  const groups = Object.keys(listChoices(simulation, random))
  while (groups.length > GROUP_COUNT + 1) groups.splice(random.getInteger(1, groups.length - 1), 1)
  for (let choiceIndex = 0; choiceIndex < CHOICE_COUNT; choiceIndex++) {
    const choicesByGroup = listChoices(simulation, random)
    for (const step of pickWeighted(groups.flatMap((group) => choicesByGroup[group]), random)) {
      yield { ...step, delayMs: step.delayMs ?? random.getInteger(0, random.pickItem(MAX_DELAYS_MS)) }
    }
  }
}
