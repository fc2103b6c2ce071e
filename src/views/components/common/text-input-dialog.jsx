import { useState } from 'react'

import { Dialog } from './dialog.jsx'
import { TextField } from './text-field.jsx'

/** Asks for one line of text. With `emptyErrorText`, an empty value is refused with that message. */
export function TextInputDialog ({ title, label, initialValue = '', maxLength, emptyErrorText, onSave, onCancel }) {
  const [value, setValue] = useState(initialValue)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const errorText = value.trim() === '' ? emptyErrorText : undefined

  function handleSubmit () {
    setHasSubmitted(true)
    if (!errorText) onSave(value.trim())
  }

  return (
    <Dialog title={title} confirmLabel='Save' onConfirm={handleSubmit} onCancel={onCancel}>
      <TextField
        label={label}
        value={value}
        errorText={hasSubmitted ? errorText : undefined}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType='done'
        onChangeText={setValue}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  )
}
