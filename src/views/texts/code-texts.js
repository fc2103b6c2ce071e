// Turns the `domain/reason` code of an error or notice into the user's words.
//
// A table entry is `{ title, message, tone, hasSettingsLink }`, or a function from `params` to one. `title` says what
// happened, in one line for the status line, and `message` what to do next. `tone` is `error` (the default), `warning`
// or `info`. A notice may also have `action: { label, routeName, isGlobal }`, a button to a page. Without `isGlobal` it
// is shown only during a shoot.

import { APP_TEXTS } from './app-texts.js'
import { CAMERA_CONTROL_TEXTS } from './camera-control-texts.js'
import { CAMERA_PROBLEM_TEXTS } from './camera-problem-texts.js'
import { CAMERA_TEXTS } from './camera-texts.js'
import { CAPABILITY_TEXTS } from './capability-texts.js'
import { DESKTOP_TEXTS } from './desktop-texts.js'
import { EDITOR_TEXTS } from './editor-texts.js'
import { ENTITLEMENT_TEXTS } from './entitlement-texts.js'
import { LINK_TEXTS } from './link-texts.js'
import { MIXER_TEXTS } from './mixer-texts.js'
import { MONITORING_TEXTS } from './monitoring-texts.js'
import { PAIRING_TEXTS } from './pairing-texts.js'
import { ROUTE_TEXTS } from './route-texts.js'
import { SESSION_TEXTS } from './session-texts.js'
import { TRANSFER_TEXTS } from './transfer-texts.js'
import { VAULT_TEXTS } from './vault-texts.js'
import { VOICE_TEXTS } from './voice-texts.js'
import { WATCH_TEXTS } from './watch-texts.js'

export const CODE_TEXTS = {
  ...APP_TEXTS,
  ...CAMERA_CONTROL_TEXTS,
  ...CAMERA_PROBLEM_TEXTS,
  ...CAMERA_TEXTS,
  ...CAPABILITY_TEXTS,
  ...DESKTOP_TEXTS,
  ...EDITOR_TEXTS,
  ...ENTITLEMENT_TEXTS,
  ...LINK_TEXTS,
  ...MIXER_TEXTS,
  ...MONITORING_TEXTS,
  ...PAIRING_TEXTS,
  ...ROUTE_TEXTS,
  ...SESSION_TEXTS,
  ...TRANSFER_TEXTS,
  ...VAULT_TEXTS,
  ...VOICE_TEXTS,
  ...WATCH_TEXTS
}

export function getCodeText ({ code, params = {} }, textsByCode = CODE_TEXTS) {
  const entry = textsByCode[Object.hasOwn(textsByCode, code) ? code : 'app/unexpected']
  return typeof entry === 'function' ? entry(params) : entry
}
