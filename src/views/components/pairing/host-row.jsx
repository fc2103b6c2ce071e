import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectPendingHosts } from '#core/library/transfers/pending-hosts.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { formatPendingHost } from '#views/components/transfers/pending-host-text.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatShortId, formatUpdateHint, ROLE_LABELS } from '#views/texts/device-labels.js'

import { formatSpokenCode, HostCode } from './code-display.jsx'

function getHostHint ({ hostCode, isTrusted, versionMismatch }) {
  if (versionMismatch) return formatUpdateHint(versionMismatch)
  if (isTrusted) return 'Paired: no code needed'
  return hostCode ? 'The code to confirm comes next' : 'Open Add a device on it first'
}

export function HostRow ({ host }) {
  const { pairing } = useControllers()
  const { deviceId, name, role, hostCode } = host
  const otherPendingHosts = useSelector(selectPendingHosts).filter((other) => other.deviceId !== deviceId)
  const [isConfirming, setIsConfirming] = useState(false)
  const lines = [`${ROLE_LABELS[role]} · ${formatShortId(deviceId)}`, getHostHint(host)]
  const spokenCode = hostCode && `host code ${formatSpokenCode(hostCode)}`

  function chooseHost () {
    setIsConfirming(false)
    pairing.chooseHost(deviceId)
  }

  return (
    <>
      <ListRow
        title={name}
        description={lines.join('\n')}
        trailing={hostCode && <HostCode code={hostCode} />}
        aria-label={[name, spokenCode, ...lines].filter(Boolean).join(', ')}
        onPress={() => otherPendingHosts.length > 0 ? setIsConfirming(true) : chooseHost()}
      />
      {isConfirming && (
        <Dialog
          title='Join another host?'
          message={`${otherPendingHosts.map(formatPendingHost).join('. ')}. You can send later, from Shoot.`}
          confirmLabel='Join'
          onConfirm={chooseHost}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
