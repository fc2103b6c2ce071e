// A modal sheet of the phone's operating system. Like a real one, it covers the app and is outside its React tree.

const SHEET_STYLE = `box-sizing: border-box; width: 100%; max-width: 420px; margin: auto auto 0; padding: 8px 20px 32px;
  border: 0; border-radius: 16px 16px 0 0; font: 15px system-ui, sans-serif`

/** Resolves to a key of `answerLabels`, or to `cancel` if the sheet is dismissed. */
export function showSystemSheet ({ name, title, message, answerLabels }) {
  const buttons = Object.entries(answerLabels)
    .map(([answer, label]) => `<button value="${answer}" style="min-height: 48px; font: inherit">${label}</button>`)
  const sheet = Object.assign(document.createElement('dialog'), {
    ariaLabel: name,
    style: SHEET_STYLE,
    innerHTML: `
      <h3>${name}: ${title}</h3>
      <p>${message}</p>
      <form method="dialog" style="display: grid; grid-template-columns: 1fr 1fr; gap: 8px">${buttons.join('')}</form>`
  })
  document.body.append(sheet)
  sheet.showModal()

  return new Promise((resolve) => {
    sheet.addEventListener('close', () => {
      sheet.remove()
      resolve(sheet.returnValue || 'cancel')
    })
  })
}

export const showBiometricPrompt = () => showSystemSheet({
  name: 'Biometric check',
  title: 'unlock your Tallycut vault',
  message: 'This stands in for a face, a fingerprint or the passcode. The “Screen lock” control removes them.',
  answerLabels: { succeed: 'Recognise me', fail: 'Fail the check', cancel: 'Cancel' }
})
