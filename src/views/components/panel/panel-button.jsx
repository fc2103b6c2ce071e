import { Button } from '#views/components/common/button.jsx'

import { usePanels } from './panel-provider.jsx'

/** Opens and closes `panel`, a component. With `isNested`, closing it returns to the panel that has this button. */
export function PanelButton ({ panel, isNested, ...buttonProps }) {
  const { panels, togglePanel, pushPanel } = usePanels()
  const isOpen = panels.includes(panel)

  return (
    <Button
      variant={isOpen ? 'primary' : 'secondary'}
      aria-expanded={isOpen}
      onPress={() => isNested ? pushPanel(panel) : togglePanel(panel)}
      {...buttonProps}
    />
  )
}
