import { AdjustButton } from '#views/components/camera-control/adjust-button.jsx'
import { ConsoleLayout } from '#views/components/role-screen/console-layout.jsx'
import { LiveScreen } from '#views/components/role-screen/live-screen.jsx'
import { SwitcherControls } from '#views/components/switcher/switcher-controls.jsx'
import { SwitcherGrid } from '#views/components/switcher/switcher-grid.jsx'
import { TransferList } from '#views/components/transfers/transfer-list.jsx'

export function DeckPage () {
  return (
    <LiveScreen role='deck'>
      <ConsoleLayout
        roleText='DECK'
        toolbarButton={<AdjustButton isIconOnly />}
        list={<TransferList hasEmptyState />}
        bar={<SwitcherControls />}
      >
        <SwitcherGrid />
      </ConsoleLayout>
    </LiveScreen>
  )
}
