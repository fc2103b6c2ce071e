export const SHAPE_LABELS = { landscape: '16:9', portrait: '9:16', square: '1:1', audio: 'Sound only' }

export const PAUSE_TEXTS = {
  recording: 'This phone is recording. The export carries on after the take.',
  interrupted: 'The phone is busy with something else, such as a call. The export carries on by itself.',
  locked: 'The vault locked. The export carries on when you unlock it.'
}

export const formatOutputSize = ({ video }) => video ? `${video.width}×${video.height}` : SHAPE_LABELS.audio
