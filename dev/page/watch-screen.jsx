import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'
import { createSkewedClock } from '#dev/stand-ins/skewed-clock.js'
import { createWatchModel } from '#dev/stand-ins/watch/watch-model.js'
import { formatDuration } from '#views/texts/format.js'

import { useSimulator } from './simulator-context.js'

const REDRAW_INTERVAL_MS = 100
const WATCH_TIMING = { offsetUs: 3_141_592_653, skewPpm: -27 }
const UNAVAILABLE_TEXTS = {
  connecting: ['Connecting', 'Waiting for your iPhone and its shoot.'],
  unreachable: ['iPhone unreachable', 'Move closer and open Tallycut on it. A rolling take goes on.'],
  noShoot: ['Not in a shoot', 'Start or join one on your iPhone.'],
  hostLost: ['Lead or Deck lost', 'Bring your iPhone closer to it. A rolling take goes on.']
}
const STATE_CLASS_NAMES = { recording: 'tally', ready: 'secondary', starting: 'secondary' }
const TAKE_ACTION_LABELS = { start: 'Roll', 'cancel-countdown': 'Cancel', stop: 'Stop' }
const FEEDBACK_TEXTS = {
  pending: 'Sending…',
  marked: 'Marked',
  unconfirmed: 'Not confirmed',
  refused: 'Refused: see iPhone'
}

/** The stand-in for the watch app. `delayMs` applies in each direction, and Infinity is out of range. */
export function WatchScreen ({ phoneNumber, delayMs }) {
  const { getApp, sceneClock } = useSimulator()
  const modelRef = useRef(null)
  const [screen, setScreen] = useState({ availability: 'connecting' })
  const {
    availability, state, stateText, isCameraMissing, camerasText, elapsedSeconds, countdownSeconds, feedback
  } = screen
  const isRolling = elapsedSeconds !== null
  const takeAction = isRolling ? 'stop' : countdownSeconds === null ? 'start' : 'cancel-countdown'

  const deliverMessage = useEffectEvent(async (clock, message) => {
    if (delayMs === Infinity) throw new Error(`phoneNumber ${phoneNumber} is out of range`)
    await waitForDelay(clock, delayMs)
    const reply = await getApp(phoneNumber).runtime.services.watch.sendMessage(message)
    await waitForDelay(clock, delayMs)
    return reply
  })

  useEffect(() => {
    // The watch's timers need not fire early when time is skipped, so this clock does not subscribe to `onTick`.
    const clock = createSkewedClock({ sceneClock: { ...sceneClock, onTick: () => {} }, timing: WATCH_TIMING })
    const sendMessage = (message) => deliverMessage(clock, message)
    const model = modelRef.current = createWatchModel({ clock, createId: () => crypto.randomUUID(), sendMessage })
    const cancellations = [
      model.startPolling(),
      scheduleInterval(clock, () => setScreen(model.getScreen()), REDRAW_INTERVAL_MS)
    ]
    return () => cancellations.forEach((cancel) => cancel())
  }, [sceneClock])

  return (
    <section className='watch' aria-label='Watch screen'>
      {availability === 'ready'
        ? (
          <>
            <header>
              <span className={STATE_CLASS_NAMES[state] ?? 'warning'}>{stateText}</span>
              <span className={isCameraMissing ? 'warning' : undefined}>{camerasText}</span>
            </header>
            <b role='timer'>{countdownSeconds ?? formatDuration(elapsedSeconds * 1000)}</b>
            <footer>
              <button className='primary' onClick={() => modelRef.current.sendCommand(takeAction)}>
                {TAKE_ACTION_LABELS[takeAction]}
              </button>
              <button disabled={!isRolling} onClick={() => modelRef.current.sendCommand('marker')}>Mark</button>
            </footer>
          </>
          )
        : <UnavailableMessage availability={availability} />}
      <output className={['unconfirmed', 'refused'].includes(feedback) ? 'warning' : undefined}>
        {FEEDBACK_TEXTS[feedback]}
      </output>
    </section>
  )
}

function UnavailableMessage ({ availability }) {
  const [title, message] = UNAVAILABLE_TEXTS[availability]
  return <><b className='warning'>{title}</b><p>{message}</p></>
}
