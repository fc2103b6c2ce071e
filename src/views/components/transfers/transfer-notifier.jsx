import { useEffect } from 'react'

import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { getCodeText } from '#views/texts/code-texts.js'

/** Posts a system notification, in the user's words, when a take's copies arrive or stall. It draws nothing. */
export function TransferNotifier () {
  const { transfers } = useControllers()
  const { logger, notifications } = useServices()

  useEffect(() => transfers.onNotification(({ id, code, params, isQuiet }) => {
    const { title, message } = getCodeText({ code, params })
    notifications.showNotification({ id, title, body: message, isQuiet })
      .catch((error) => logger.warn(`notification ${code} was not shown`, error))
  }), [logger, notifications, transfers])

  return null
}
