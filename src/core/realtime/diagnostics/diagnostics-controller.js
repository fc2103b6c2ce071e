// Settings › Diagnostics: stores what the `logger` service receives. The log leaves the device only in `shareLog`.

import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createLogStore } from '#core/foundation/logging/log-store.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'

import { startLinkLogging } from './link-logging.js'
import { startStateLogging } from './state-logging.js'

const REPORT_PATH = 'diagnostics/report.txt'
const REPORT_FILE_NAME = 'Tallycut diagnostics.txt'

function formatReportLine ({ loggedAt, level, text, repeatCount }) {
  const repeatSuffix = repeatCount > 1 ? ` x${repeatCount}` : ''
  return `${loggedAt} ${level.toUpperCase()}${repeatSuffix} ${text.replaceAll('\n', '\n    ')}\n`
}

export function createDiagnosticsController ({
  store, clock, keyValueStore, logger, mediaStore, shareSheet, system, hub, clockSync, linkStatus, notices
}) {
  const disposer = createDisposer()
  const logStore = createLogStore({
    clock, keyValueStore, onLoadError: (error) => logger.warn('part of the diagnostics log was not loaded', error)
  })

  async function storeEntry (entry) {
    await logStore.appendEntry(entry)
    // In the background, the process can be suspended before the write timer fires.
    if (!system.isInForeground()) await logStore.flushEntries()
  }

  disposer.add(logStore.dispose, logger.onEntry(storeEntry))
  const { platform, kind } = system.getDeviceInfo()
  logger.info('app started', { platform, kind })
  disposer.add(
    system.onForegroundChange((isInForeground) => logger.info('app state', { isInForeground })),
    startStateLogging({ store, logger }),
    startLinkLogging({ store, clock, logger, hub, clockSync, linkStatus })
  )

  return {
    /** `{ id, loggedAt, level: 'info' | 'warning' | 'error', text, repeatCount }`, oldest first. */
    getEntries: logStore.getEntries,
    subscribeEntries: logStore.onChange,
    clearLog: () => logStore.clearEntries().catch(notices.reportError),

    async shareLog () {
      try {
        await mediaStore.put(REPORT_PATH, encodeUtf8(logStore.getEntries().map(formatReportLine).join('')))
        await shareSheet.shareFile({ path: REPORT_PATH, fileName: REPORT_FILE_NAME })
      } catch (error) {
        notices.reportError(error)
      }
      await removeWorkingFile({ logger, mediaStore }, REPORT_PATH)
    },

    dispose: disposer.dispose
  }
}
