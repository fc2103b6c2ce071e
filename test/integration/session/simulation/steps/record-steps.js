// Damage to what a phone has stored. Each step kills the app, changes its storage and starts it again.

import { RECORDING_BACKUP_POLICY } from '#core/capture/recordings/recording-backup.js'
import { getBackupPath } from '#core/foundation/storage/record-backups.js'
import { TAKE_BACKUP_POLICY } from '#core/library/takes/take-backup.js'
import { getJournalCopyPath } from '#core/shoot/journal/journal-copies.js'
import { createJournalStore, getHostJournalPath } from '#core/shoot/journal/journal-store.js'

import { pickByAge } from './take-steps.js'

const BACKUP_POLICIES = { recording: RECORDING_BACKUP_POLICY, take: TAKE_BACKUP_POLICY }

const loadJournal = ({ services: { clock, logger, mediaStore }, controllers: { notices } }, getPath, takeId) =>
  createJournalStore({ clock, logger, mediaStore, notices, getPath }).loadJournal(takeId)

export const RECORD_STEPS = {
  truncateRecord (simulation, { phone, recordType, age, losesBackup }) {
    const { items } = phone.services.keyValueStore
    const key = pickByAge([...items.keys()].filter((key) => key.startsWith(`${recordType}/`)), age)
    if (!items.get(key)?.endsWith('}}')) return
    const { id, path } = JSON.parse(items.get(key)).data
    const backupPath = getBackupPath(BACKUP_POLICIES[recordType], id)
    simulation.killApp(phone)
    items.set(key, items.get(key).slice(0, 40))
    if (losesBackup) phone.files.delete(backupPath)
    phone.hasLostRecord = true
    simulation.truth.recordLostRecord({ phone, id, path, hasBackup: phone.files.has(backupPath) })
    return simulation.startApp(phone)
  },

  /** The host loses the end of its journal, possibly all of it, while some member holds a full copy. */
  async truncateJournal (simulation, { phone: host, fraction }) {
    const take = simulation.truth.findCurrentTake(host)
    const path = take && getHostJournalPath(take.id)
    if (!host.files.has(path) || host.conditions.diskFault) return
    // Equal states would not prove it: a copy can lack both a switch and its undo.
    const { versionVector } = (await loadJournal(host, getHostJournalPath, take.id)).getVersion()
    const copies =
      await Promise.all([...host.members].map((member) => loadJournal(member, getJournalCopyPath, take.id)))
    if (copies.every((copy) => copy.isBehind(versionVector))) return
    const { mediaStore } = host.services
    simulation.killApp(host)
    simulation.truth.recordLostJournal(take)
    await mediaStore.truncate(path, Math.floor(await mediaStore.getSizeBytes(path) * fraction))
    await simulation.startApp(host)
  },

  /** At the next launch, the first read of the vault's settings fails. */
  async failSettingsRead (simulation, { phone }) {
    const { keyValueStore } = phone.services
    const { getItem } = keyValueStore
    simulation.killApp(phone)
    keyValueStore.getItem = async (key) => {
      if (key !== 'vault-settings') return getItem(key)
      keyValueStore.getItem = getItem
      throw new Error(`key ${key} cannot be read`)
    }
    await simulation.startApp(phone)
  }
}
