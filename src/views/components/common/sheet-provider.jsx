import { createContext, use, useState } from 'react'

const OpenSheetContext = createContext(null)

/** Returns `openSheet({ Component, props })`. `Component` also receives `onClose`. */
export const useOpenSheet = () => use(OpenSheetContext)

/** Shows the sheet that a descendant opened. It stays open when that descendant remounts, as on a rotation. */
export function SheetProvider ({ children }) {
  const [sheet, setSheet] = useState(null)

  return (
    <OpenSheetContext value={setSheet}>
      {children}
      {sheet && <sheet.Component {...sheet.props} onClose={() => setSheet(null)} />}
    </OpenSheetContext>
  )
}
