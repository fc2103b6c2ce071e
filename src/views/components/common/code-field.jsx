import { TextField } from './text-field.jsx'

/** A TextField for a seat code or a recovery code, which the keyboard must not correct or remember. */
export function CodeField (fieldProps) {
  return (
    <TextField
      autoCapitalize='characters'
      autoComplete='off'
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint='go'
      {...fieldProps}
    />
  )
}
