import { getDeviceName } from '#dev/device-models.js'

import { getBodySize } from './phone-layout.js'
import { PhoneToolbar } from './phone-toolbar.jsx'
import { useSimulator } from './simulator-context.js'

/** One device: its controls, and its screen with the notch and the home bar drawn over the app. */
export function PhoneCard ({ phone, scale, bezelWidth, isHidden }) {
  const { actions } = useSimulator()
  const { number: phoneNumber, model, controls, launchCount, indicators: { backgroundText } } = phone
  const { width, height } = getBodySize(phone, bezelWidth)
  const name = getDeviceName(phone)

  return (
    <section className='phone-card' aria-label={name} inert={isHidden} style={{ width: width * scale }}>
      <PhoneToolbar phone={phone} />
      <div className='phone-viewport' style={{ height: height * scale }}>
        <div
          className='phone-body'
          data-model={model}
          data-orientation={controls.isLandscape ? 'landscape' : 'portrait'}
          style={{ width, height, borderWidth: bezelWidth, transform: `scale(${scale})` }}
        >
          <iframe
            key={launchCount}
            name={`phone-${phoneNumber}`}
            title={`${name} screen`}
            src={`/phone.html?phone=${phoneNumber}`}
            allow='camera; microphone; autoplay'
          />
          {controls.isInBackground && (
            <div className='phone-cover'>
              <p>Tallycut is in the background.</p>
              {backgroundText && <p role='status'><b>{backgroundText.title}</b><br />{backgroundText.body}</p>}
              <button onClick={() => actions.setControls({ phoneNumber, values: { isInBackground: false } })}>
                Return to the app
              </button>
            </div>
          )}
          <i className='notch' />
          <i className='home-bar' />
        </div>
      </div>
    </section>
  )
}
