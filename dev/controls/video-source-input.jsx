// The Picture control, which sets the two values `usesWebcam` and `videoFile`.

import { useRef } from 'react'
import { useSelector } from 'react-redux'

import { useSimulator } from '#dev/page/simulator-context.js'
import { selectPhone } from '#dev/page/phone-selectors.js'
import { saveVideoFile } from '#dev/stand-ins/camera/video-file/video-file-storage.js'

import { SelectInput } from './inputs.jsx'

export function VideoSourceInput ({ control, phoneNumber }) {
  const { actions } = useSimulator()
  const { controls, indicators } = useSelector((state) => selectPhone(state, phoneNumber))
  const fileInputRef = useRef(null)
  const { usesWebcam, videoFile } = controls
  const problem = indicators.videoFileProblem
  const setProblem = (videoFileProblem) => actions.setIndicators({ phoneNumber, values: { videoFileProblem } })
  const options = new Map([
    ['scene', 'Drawn scene'],
    ['webcam', 'Webcam'],
    ...videoFile ? [['file', videoFile.name]] : [],
    ['picker', 'Video file…']
  ])

  function setSource (values) {
    setProblem(null)
    actions.setControls({ phoneNumber, values: { usesWebcam: false, videoFile: null, ...values } })
  }

  function handleOptionChange (option) {
    if (option === 'picker') fileInputRef.current.click()
    else setSource({ usesWebcam: option === 'webcam' })
  }

  async function handleFileChange ({ target }) {
    const [file] = target.files
    target.value = ''
    try {
      // Imported on demand, because nothing else on the page needs mediabunny.
      const { openVideoFile } = await import('#dev/stand-ins/camera/video-file/video-file-reader.js')
      const reader = await openVideoFile(file)
      await reader.readFrame(0).then((frame) => frame.close()).finally(reader.close)
      await saveVideoFile(phoneNumber, file)
      setSource({ videoFile: { id: crypto.randomUUID(), name: file.name } })
    } catch (error) {
      setProblem({ fileName: file.name, message: error.message || error.name })
    }
  }

  return (
    <>
      <SelectInput
        control={{ ...control, options }}
        value={videoFile ? 'file' : usesWebcam ? 'webcam' : 'scene'}
        onChange={handleOptionChange}
      />
      <input ref={fileInputRef} type='file' accept='video/*,.mkv' hidden onChange={handleFileChange} />
      {problem && (
        <p role='alert' className='control-problem'>“{problem.fileName}” cannot be used. {problem.message}</p>
      )}
    </>
  )
}
