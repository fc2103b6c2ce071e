import { useState } from 'react'
import { Keyboard } from 'react-native'

import { Button } from '#views/components/common/button.jsx'
import { CodeField } from '#views/components/common/code-field.jsx'
import { getCodeText } from '#views/texts/code-texts.js'

/** `onSubmit(text)` resolves to `{ problem }`, which is shown beside the field. */
export function RecoveryCodeForm ({ submitLabel, onSubmit }) {
  const [codeText, setCodeText] = useState('')
  const [{ isBusy, problem }, setRequest] = useState({})

  function handleChange (text) {
    setCodeText(text)
    setRequest({})
  }

  async function handleSubmit () {
    Keyboard.dismiss()
    setRequest({ isBusy: true })
    setRequest(await onSubmit(codeText))
  }

  return (
    <>
      <CodeField
        label='Recovery code'
        placeholder='XXXX-XXXX-XXXX-XXXX-XXXX-XXXX'
        value={codeText}
        errorText={problem && getCodeText(problem).message}
        readOnly={isBusy}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button label={submitLabel} variant='primary' isBusy={isBusy} onPress={handleSubmit} />
    </>
  )
}
