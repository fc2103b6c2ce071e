import { createContext, use, useMemo, useState } from 'react'

const PanelContext = createContext(null)

/** Returns `{ panels, togglePanel, pushPanel, closePanel }`. `panels` is a stack of components; the last is shown. */
export const usePanels = () => use(PanelContext)

/** Holds the open panels of a live screen. The screen's layout decides where they are drawn. */
export function PanelProvider ({ children }) {
  const [panels, setPanels] = useState([])
  const value = useMemo(() => ({
    panels,
    togglePanel: (panel) => setPanels(panels.includes(panel) ? [] : [panel]),
    pushPanel: (panel) => setPanels([...panels, panel]),
    closePanel: () => setPanels(panels.slice(0, -1))
  }), [panels])

  return <PanelContext value={value}>{children}</PanelContext>
}

/** Returns the element of the open panel, with `props` and `onClose`, or null. */
export function useOpenPanel (props) {
  const { panels, closePanel } = usePanels()
  const OpenPanel = panels[panels.length - 1]
  return OpenPanel ? <OpenPanel {...props} onClose={closePanel} /> : null
}
