import { selectHasUnsentClips } from '#core/library/transfers/outgoing-clips.js'
import { selectIsDownloading } from '#core/library/transfers/transfer-selectors.js'
import { selectHost, selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Dialog } from '#views/components/common/dialog.jsx'

const RECORDING_PROPS =
  {
    title: 'Leave while recording?',
    cancelLabel: 'Keep recording',
    confirmLabel: 'Stop and leave',
    isDestructive: true
  }
const TRANSFER_PROPS = { cancelLabel: 'Stay', confirmLabel: 'Leave' }
// The take or transfer has ended while the dialog was open.
const FINISHED_PROPS = {
  ...TRANSFER_PROPS,
  title: 'Leave the shoot?',
  message: 'Nothing is being recorded or sent now.'
}

const PROPS_BY_WARNING = {
  soloTake: { ...RECORDING_PROPS, message: 'Leaving cuts the take. Everything recorded so far is kept.' },
  hostTake: {
    ...RECORDING_PROPS,
    message: 'Leaving cuts the take. Everything recorded so far is kept. ' +
      'Open the shoot again to get the cameras’ copies.'
  },
  memberTake: {
    ...RECORDING_PROPS,
    message: 'This camera stops and keeps what it has recorded. The take goes on without it. ' +
      'Join again to send its copy.'
  },
  download: {
    ...TRANSFER_PROPS,
    title: 'Copies are still arriving',
    message: 'Leaving pauses them, and nothing is lost. ' +
      'They go on when you open the shoot again with the cameras nearby.'
  },
  upload: {
    ...TRANSFER_PROPS,
    title: 'This camera is still sending its copy',
    message: 'Leaving pauses it, and nothing is lost. It goes on when you join the shoot again.'
  }
}

/** What leaving the role would interrupt, or null. */
export function selectLeaveWarning (state) {
  const host = selectHost(state)
  if (selectRole(state) === 'remote') return null
  if (selectIsRolling(state) && host) return 'memberTake'
  if (selectIsRolling(state)) return selectIsHost(state) ? 'hostTake' : 'soloTake'
  if (host) return host.connection === 'connected' && selectHasUnsentClips(state, host.deviceId) ? 'upload' : null
  return selectIsDownloading(state) ? 'download' : null
}

export function LeaveDialog ({ warning, ...dialogProps }) {
  return <Dialog {...PROPS_BY_WARNING[warning] ?? FINISHED_PROPS} {...dialogProps} />
}
