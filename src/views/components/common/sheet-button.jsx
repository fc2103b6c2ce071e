import { Button } from './button.jsx'
import { useOpenSheet } from './sheet-provider.jsx'

/** A button that opens `sheet`, a component with an `onClose` prop, with `sheetProps` as they are at the press. */
export function SheetButton ({ sheet, sheetProps, ...buttonProps }) {
  const openSheet = useOpenSheet()
  return <Button onPress={() => openSheet({ Component: sheet, props: sheetProps })} {...buttonProps} />
}
