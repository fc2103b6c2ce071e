// Remembers the switcher settings.

import {
  BOOLEAN_SCHEMA, defineEnum, defineNullable, defineObject, SLOT_SCHEMA
} from '#core/foundation/common/schema.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'
import {
  COUNTDOWN_DURATIONS_MS, LEAD_VIEWS, MIN_SHOT_DURATIONS_MS, selectSwitcherSettings, switcherSettingsSlice
} from './switcher-settings-slice.js'

const SETTINGS_FORMAT = {
  version: 2,
  // Release 1.1.0 stored `view` and `countdownMs` at version 1. Both are optional, so either form needs no change.
  migrations: { 1: (settings) => settings },
  schema: defineObject({
    side: defineEnum(['left', 'right']),
    isVisible: BOOLEAN_SCHEMA,
    wideSlot: defineNullable(SLOT_SCHEMA),
    minShotMs: defineEnum(MIN_SHOT_DURATIONS_MS)
  }, { view: defineEnum(LEAD_VIEWS), countdownMs: defineEnum(COUNTDOWN_DURATIONS_MS) })
}

export function createSwitcherSettingsController ({ store, recordStore, notices }) {
  const { loadState, updateState } = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'switcher-settings',
    format: SETTINGS_FORMAT,
    selectValue: selectSwitcherSettings,
    createUpdateAction: switcherSettingsSlice.actions.updateSwitcherSettings
  })

  return { initialize: loadState, updateSettings: updateState }
}
