import { X } from 'lucide-react'

import { useSimulator } from './simulator-context.js'

export function SidePanel ({ title, className, children }) {
  const { actions } = useSimulator()

  return (
    <aside className={`side-panel ${className}`} aria-label={title}>
      <header>
        <h2>{title}</h2>
        <button aria-label='Close panel' onClick={() => actions.showPanel(null)}><X /></button>
      </header>
      {children}
    </aside>
  )
}
