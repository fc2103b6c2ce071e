import { useSelector } from 'react-redux'

import { selectResumeQuestion } from '#core/shoot/session/resume-question.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatDuration } from '#views/texts/format.js'

const GAP_TEXT = 'Resume continues the same take, after a gap.'
const HOST_TEXT = `${GAP_TEXT} It resumes by itself if a camera nearby is still recording.`

const formatKeptText = (duration) => `This phone kept ${duration} of it and is not recording now.`

const MESSAGE_FORMATTERS = {
  solo: (duration) => [formatKeptText(duration), GAP_TEXT],
  lead: (duration) => [`${formatKeptText(duration)} Each camera keeps what it recorded.`, HOST_TEXT],
  deck: (duration) =>
    [`This Deck kept about ${duration} of switches and markers. Each camera keeps what it recorded.`, HOST_TEXT],
  member: (duration) =>
    [formatKeptText(duration), `${GAP_TEXT} It resumes by itself if the host is nearby and still rolling.`]
}

// Android's Back must not end a take.
function ignoreCloseRequest () {}

/** Asks whether to continue a take that this phone was away from. */
export function ResumeDialog () {
  const { session } = useControllers()
  const question = useSelector(selectResumeQuestion)
  if (!question) return null
  const { kind, number, keptMs } = question

  return (
    <Dialog
      title={`${kind === 'solo' ? 'Solo take' : 'Take'} ${number} was interrupted`}
      message={MESSAGE_FORMATTERS[kind](formatDuration(keptMs)).join('\n\n')}
      cancelLabel={kind === 'member' ? 'Stay stopped' : 'End take'}
      confirmLabel='Resume'
      onConfirm={() => session.resumeTake()}
      onCancel={() => session.declineResume()}
      onRequestClose={ignoreCloseRequest}
    />
  )
}
