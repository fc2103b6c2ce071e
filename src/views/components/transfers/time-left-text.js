import { formatMinutes } from '#views/texts/format.js'

/** `12 s left` or `4 min left`, and null while it is unknown. */
export function formatTimeLeft (secondsLeft) {
  if (!secondsLeft) return null
  return `${secondsLeft < 60 ? `${secondsLeft} s` : formatMinutes(Math.ceil(secondsLeft / 60))} left`
}
