// The dev store's payment sheet. Like a phone's, it is drawn over the app and outside it.

const ANSWER_LABELS = { buy: 'Buy', pending: 'Ask for approval', refuse: 'Decline the payment', cancel: 'Cancel' }
const SHEET_STYLE = `box-sizing: border-box; width: 100%; max-width: 420px; margin: auto auto 0; padding: 8px 20px 32px;
  border: 0; border-radius: 16px 16px 0 0; font: 15px system-ui, sans-serif`

/** Resolves to a key of ANSWER_LABELS. */
export function showStoreSheet ({ displayPrice }) {
  const buttons = Object.entries(ANSWER_LABELS)
    .map(([answer, label]) => `<button value="${answer}" style="min-height: 48px; font: inherit">${label}</button>`)
  const sheet = Object.assign(document.createElement('dialog'), {
    ariaLabel: 'Dev store',
    style: SHEET_STYLE,
    innerHTML: `
      <h3>Dev store: Tallycut Pro, ${displayPrice}</h3>
      <p>Nothing is charged. The phone’s “Pro purchased” control approves or refunds the purchase.</p>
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
