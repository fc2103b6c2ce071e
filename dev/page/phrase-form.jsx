import { useSelector } from 'react-redux'

import { getDeviceName } from '#dev/device-models.js'

import { selectPhones } from './phone-selectors.js'
import { useSimulator } from './simulator-context.js'

const MAX_PHRASE_LENGTH = 80

/** The field for a phrase that every phone hears. */
export function PhraseForm () {
  const { getApp } = useSimulator()
  const phones = useSelector(selectPhones)
  const listenerNames = phones.filter(({ indicators }) => indicators.isListening).map(getDeviceName)
  const listRuntimes = () => phones.flatMap(({ number }) => getApp(number)?.runtime ?? [])

  function speakPhrase (formData) {
    for (const { services } of listRuntimes()) services.speech.speakPhrase(formData.get('phrase').trim())
  }

  function enableVoice () {
    for (const { controllers } of listRuntimes()) controllers.voice.setEnabled(true)
  }

  return (
    <fieldset>
      <legend>Voice</legend>
      <label htmlFor='phrase'>Say “action”, “cut”, “cheese”, “mark” or any phrase</label>
      <form action={speakPhrase}>
        <input id='phrase' name='phrase' type='text' autoComplete='off' required maxLength={MAX_PHRASE_LENGTH} />
        <button className='primary'>Speak</button>
      </form>
      <p role='status'>
        {listenerNames.length > 0
          ? `Listening: ${listenerNames.join(', ')}`
          : 'No phone is listening. One listens on a role screen, with Voice commands on in its Settings.'}
      </p>
      {listenerNames.length < phones.length && <button onClick={enableVoice}>Turn voice on for every phone</button>}
    </fieldset>
  )
}
