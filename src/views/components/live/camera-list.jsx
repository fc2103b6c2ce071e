import { useSelector } from 'react-redux'

import { selectHost } from '#core/membership/membership-slice.js'
import { selectCameras, selectIsRolling, selectOnAirSlot } from '#core/session/session-selectors.js'
import { Badge } from '#views/components/common/badge.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'

import { formatCameraStatus } from './camera-status-text.js'

/** The host's cameras, on a Remote. Without the host their status is unknown, so none is shown. */
export function CameraList () {
  const cameras = useSelector(selectCameras)
  const onAirSlot = useSelector((state) => selectIsRolling(state) ? selectOnAirSlot(state) : null)
  const isHostConnected = useSelector((state) => selectHost(state)?.connection === 'connected')

  if (!isHostConnected) return <StatusMessage isBusy title='Looking for the host' message='Move closer to it, and keep Tallycut open on both.' />
  if (cameras.length === 0) return <StatusMessage title='No cameras yet' message='Add a camera on the host.' />

  return cameras.map((camera) => (
    <ListRow
      key={camera.slot}
      title={camera.name}
      description={formatCameraStatus(camera)}
      leading={<SlotChip slot={camera.slot} />}
      trailing={camera.slot === onAirSlot && <Badge label='ON AIR' tone='tally' />}
    />
  ))
}
