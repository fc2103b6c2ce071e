import { useState } from 'react'

import { Button } from '#views/components/common/button.jsx'
import { TextField } from '#views/components/common/text-field.jsx'

import { runAction } from './companion-api.js'
import { getCompanionText } from './companion-texts.js'

/** One field, whose text is the argument of an action. The text stays if the action refuses it. */
export function ActionForm ({ actionName, buttonLabel, ...fieldProps }) {
  const [text, setText] = useState('')
  const [problem, setProblem] = useState(null)

  async function submitText () {
    const nextProblem = await runAction(actionName, text)
    setProblem(nextProblem)
    if (!nextProblem) setText('')
  }

  return (
    <>
      <TextField
        {...fieldProps}
        value={text}
        autoCorrect={false}
        errorText={problem && getCompanionText(problem).message}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={buttonLabel} onPress={submitText} />
    </>
  )
}
