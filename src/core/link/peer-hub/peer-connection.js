// One secure connection as the hub uses it: frames, validation, flow control and heartbeats. Whatever a peer sends
// reaches `onMessage` as a valid or an unsupported message, or reaches `onViolation` as an error.

import { AppError } from '#core/foundation/common/app-error.js'
import { updateAverage } from '#core/foundation/common/numbers.js'
import { createFloodGuard } from './flood-guard.js'
import { decodeFrame, encodeFrame, HEADER_BYTES } from './frame-codec.js'
import { parseMessage, selectAgreedTypes } from './message-validation.js'
import { createRoundTripEstimator } from './round-trip-estimator.js'
import { createSendScheduler } from './send-scheduler.js'
import { MIN_ACK_INTERVAL_BYTES } from './send-window.js'

export const HEARTBEAT_INTERVAL_MS = 500
// The heartbeat intervals without a frame after which a connection is unresponsive, and after which it is closed. They
// are tick counts and not durations, so that a stall of this device's own thread cannot cause a timeout.
const UNRESPONSIVE_TICK_COUNT = 4
const TIMEOUT_TICK_COUNT = 10
const RATE_SMOOTHING_GAIN = 0.3

export function createPeerConnection ({
  secureConnection, localIdentity, clock, windowAllocator, messageTypes, listeners
}) {
  const { transport, agreement, remote: { deviceId, name, kind, role } } = secureConnection
  const agreedTypes = selectAgreedTypes(messageTypes, agreement)
  const roundTrip = createRoundTripEstimator()
  const flow = windowAllocator.createFlow(roundTrip)
  const scheduler = createSendScheduler({ clock, roundTrip, transmitFrame })
  const floodGuard = createFloodGuard()
  let echoOffsetUs = null
  let receivedBytes = 0
  let idleTickCount = 0
  let hasSentSinceTick = false
  let transferredBytesAtTick = 0
  let bytesPerSecond = 0
  let isClosed = false

  function transmitFrame (message, isAckRequested) {
    if (isClosed) return
    const nowUs = clock.getMonotonicUs()
    hasSentSinceTick = true
    secureConnection.send(encodeFrame({
      isAckRequested,
      isChannelShared: flow.isChannelShared(nowUs),
      epoch: localIdentity.epoch,
      connectionNumber: localIdentity.connectionNumber,
      sentAtUs: nowUs,
      echoUs: echoOffsetUs === null ? null : nowUs + echoOffsetUs,
      sentBytes: scheduler.getSentBytes(),
      ackedBytes: receivedBytes,
      windowBytes: flow.getWindowBytes(nowUs)
    }, message))
  }

  function acceptFrame (bytes) {
    const nowUs = clock.getMonotonicUs()
    floodGuard.assertCapacity(nowUs)
    const frame = decodeFrame(bytes)
    const message = frame.envelopeByteCount > 0 ? parseMessage(agreedTypes, frame, role) : null
    const channel = message?.channel ?? 'control'

    echoOffsetUs = frame.sentAtUs - nowUs
    receivedBytes += (frame.sentBytes - receivedBytes) >>> 0
    const roundTripUs = frame.echoUs === null ? -1 : (nowUs - frame.echoUs) | 0
    if (roundTripUs >= 0) roundTrip.addSample(roundTripUs, nowUs)
    if (channel !== 'control') flow.recordDelivery(bytes.length - HEADER_BYTES, nowUs)
    if (frame.isAckRequested) transmitFrame(null, false)

    // The window already limits the rate of file data and of acknowledgements, so only other frames are rate-limited.
    const isAck = scheduler.handleFrame(frame, nowUs) && !message
    const isFileData = channel === 'file' && frame.payload.length >= MIN_ACK_INTERVAL_BYTES
    if (!isAck && !isFileData) floodGuard.chargeFrame(frame)
    return { epoch: frame.epoch, connectionNumber: frame.connectionNumber, message }
  }

  function handleBytes (bytes, receivedAtUs) {
    if (isClosed) return
    let frame
    try {
      frame = acceptFrame(bytes)
    } catch (error) {
      // An invalid frame prevents the timeout, which would start a reconnect loop, but does not restore responsiveness.
      idleTickCount = Math.min(idleTickCount, UNRESPONSIVE_TICK_COUNT)
      return listeners.onViolation(connection, error)
    }
    const hasStateChanged = !connection.remoteIdentity || !connection.isResponsive()
    idleTickCount = 0
    connection.remoteIdentity ??= { epoch: frame.epoch, connectionNumber: frame.connectionNumber }
    if (hasStateChanged && !isClosed) listeners.onStateChange(connection)
    if (frame.message && !isClosed) listeners.onMessage(connection, frame.message, receivedAtUs)
  }

  function close (error) {
    if (isClosed) return
    isClosed = true
    scheduler.dispose()
    secureConnection.close()
    listeners.onClose(connection, error)
  }

  const connection = {
    peer: { deviceId, name, kind, role, transport },
    agreement,
    canCarryType: (type) => agreedTypes.has(type),
    handshakeHash: secureConnection.handshakeHash,
    localRole: secureConnection.localRole,
    localIdentity,
    /** Null until the first frame arrives. */
    remoteIdentity: null,
    scheduler,
    close,
    isResponsive: () => idleTickCount < UNRESPONSIVE_TICK_COUNT,
    getStats: () =>
      ({ roundTripUs: roundTrip.getSmoothedUs(), bytesPerSecond, isResponsive: connection.isResponsive() }),

    start () {
      transmitFrame(null, true)
      secureConnection.onMessage(handleBytes)
      secureConnection.onClose(close)
    },

    /** Runs every HEARTBEAT_INTERVAL_MS. */
    handleTick () {
      const transferredBytes = scheduler.getAckedBytes() + receivedBytes
      const tickBytesPerSecond = (transferredBytes - transferredBytesAtTick) * 1000 / HEARTBEAT_INTERVAL_MS
      bytesPerSecond = updateAverage(bytesPerSecond, tickBytesPerSecond, RATE_SMOOTHING_GAIN)
      transferredBytesAtTick = transferredBytes

      if (!hasSentSinceTick) transmitFrame(null, false)
      hasSentSinceTick = false
      if (++idleTickCount === UNRESPONSIVE_TICK_COUNT && !isClosed) listeners.onStateChange(connection)
      if (idleTickCount < TIMEOUT_TICK_COUNT) return
      close(new AppError('link/heartbeat-timeout', `no frame arrived in ${TIMEOUT_TICK_COUNT} heartbeat intervals`))
    }
  }
  return connection
}
