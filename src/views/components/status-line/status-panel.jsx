import { useSelector } from 'react-redux'

import { selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { CameraRetryButton } from '#views/components/camera/camera-problem.jsx'
import { Section } from '#views/components/common/section.jsx'
import { WifiAlert } from '#views/components/link/wifi-alert.jsx'
import { NoticeActionButton } from '#views/components/notices/notice-action-button.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { CameraList, LocalCameraRow } from '#views/components/role-screen/camera-list.jsx'
import { TransferList } from '#views/components/transfers/transfer-list.jsx'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'

import { selectLineItems } from './status-selectors.js'

/** Each problem with its advice, a host's transfers, and the cameras. What the status line shows comes first. */
export function StatusPanel ({ onClose }) {
  const items = useSelector(selectLineItems)
  const isHost = useSelector(selectIsHost)
  const isRolling = useSelector(selectIsRolling)
  const role = useSelector(selectRole)
  const isTablet = useIsTablet()
  // A tablet's Deck shows the transfers under the panel.
  const hasTransfers = isHost && !(role === 'deck' && isTablet)
  const areTransfersFirst = items.length === 0 ? !isRolling : items[0].kind === 'transfer'

  return (
    <Panel title='Status' onClose={onClose}>
      {hasTransfers && areTransfersFirst && <TransferList />}
      {items.map((item) => item.kind !== 'transfer' && <StatusAlert key={item.id} item={item} />)}
      {hasTransfers && !areTransfersFirst && <TransferList />}
      {role === 'camera' ? <LocalCameraRow /> : <Section title='Cameras'><CameraList /></Section>}
    </Panel>
  )
}

function StatusAlert ({ item }) {
  if (item.canRetry) return <WifiAlert problem={item} />
  const isLocalOutage = item.params?.isLocal &&
    ['session/camera-not-ready', 'session/camera-interrupted'].includes(item.code)

  return (
    <ProblemAlert problem={item}>
      {isLocalOutage ? <CameraRetryButton /> : <NoticeActionButton notice={item} />}
    </ProblemAlert>
  )
}
