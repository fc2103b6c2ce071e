// The TallycutCapture module, after TallycutCapture.swift and TallycutCaptureModule.kt.

import assert from 'node:assert/strict'

import { CAPTURE_MODULE } from '#platform/camera/capture-module.js'

import { createScriptedControls } from './scripted-controls.js'
import { createScriptedMicrophone } from './scripted-microphone.js'
import { createScriptedRecorder } from './scripted-recorder.js'

export function installCaptureModule (processContext) {
  const { host, phone } = processContext
  const context = { ...processContext, emitEvent: (name, body) => phone.emitCaptureEvent(name, body) }

  async function savePhoto ({ sourceFile, originalPath, path, encoding }) {
    const source = phone.temporaryFiles.get(sourceFile)
    assert.ok(originalPath.endsWith(`_original.${source.format.replace('jpeg', 'jpg')}`))
    phone.temporaryFiles.delete(sourceFile)
    const { width, height } = source
    const ratio = encoding ? encoding.aspectRatio ** (width >= height ? 1 : -1) : width / height
    const size = {
      width: Math.min(width, Math.round(height * ratio)), height: Math.min(height, Math.round(width / ratio))
    }
    await phone.encoders.writePhoto(path, size)
    phone.lastPhoto = { source, encoding }
    return size
  }

  // CameraCatalog.swift learns RAW and ProRes support from connected outputs, which need the permission.
  function listCameras () {
    const isProbed = phone.platform === 'android' || phone.permissions.getStatus('camera') === 'authorized'
    return structuredClone(phone.cameras)
      .map((camera) => isProbed ? camera : { ...camera, rawPixelCount: 0, codecs: ['hvc1'] })
  }

  phone.emitCaptureEvent = host.registerAppModule(CAPTURE_MODULE, {
    ...createScriptedRecorder(context),
    ...createScriptedMicrophone(context),
    ...createScriptedControls(context),
    savePhoto,
    listCameras
  }).emitEvent
}
