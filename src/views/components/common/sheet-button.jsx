import { useState } from 'react'

import { Button } from './button.jsx'

/** A button that opens `sheet`, a component with an `onClose` prop. */
export function SheetButton ({ sheet: SheetComponent, sheetProps, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <SheetComponent {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  )
}
