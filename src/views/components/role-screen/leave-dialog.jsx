import { useSelector } from 'react-redux'

import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { EndShootDialog } from './end-shoot-dialog.jsx'

const RECORDING_PROPS =
  {
    title: 'Leave while recording?',
    cancelLabel: 'Keep recording',
    confirmLabel: 'Stop and leave',
    isDestructive: true
  }
const TRANSFER_PROPS = { cancelLabel: 'Stay', confirmLabel: 'Leave', isCancelPrimary: true }
// The take or transfer has ended while the dialog was open.
const FINISHED_PROPS = {
  ...TRANSFER_PROPS,
  isCancelPrimary: false,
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
  pendingDownload: {
    ...TRANSFER_PROPS,
    title: 'A camera’s copy has not arrived',
    message: 'Nothing is lost. It comes when you open the shoot with that camera nearby.'
  },
  upload: {
    ...TRANSFER_PROPS,
    title: 'This camera is still sending its copy',
    message: 'Leaving pauses it, and nothing is lost. It goes on when you join the shoot again.'
  },
  pendingUpload: {
    ...TRANSFER_PROPS,
    title: 'The host does not have this camera’s copy yet',
    message: 'Its take lacks this angle until the two connect again. Nothing is lost: Shoot lists the copy until then.'
  }
}

export function LeaveDialog ({ warning, ...dialogProps }) {
  const Component = useSelector(selectIsHost) && warning !== 'hostTake' ? EndShootDialog : Dialog
  return <Component {...PROPS_BY_WARNING[warning] ?? FINISHED_PROPS} {...dialogProps} />
}
