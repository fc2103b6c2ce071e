// The takes, editor and export controllers on fakes, holding one take.

import { randomBytes } from 'node:crypto'

import { createAudioAlignmentController } from '#core/editing/audio-alignment/audio-alignment-controller.js'
import { createEditorController } from '#core/editing/editor/editor-controller.js'
import { selectTimeline } from '#core/editing/editor/editor-selectors.js'
import { createExportController } from '#core/editing/export/export-controller.js'
import { createLoudnessController } from '#core/editing/loudness/loudness-controller.js'
import { createNoticesController } from '#core/foundation/notices/notices-controller.js'
import { createPersistedCollection } from '#core/foundation/storage/persisted-collection.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'
import { createProjectsController } from '#core/library/projects/projects-controller.js'
import { createLevelsController } from '#core/library/levels/levels-controller.js'
import { createTakesController, TAKE_COLLECTION } from '#core/library/takes/takes-controller.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { selectLockedPaths } from '#core/library/vault/vault-items.js'
import { createSpeakerDetector } from '#core/realtime/auto-switch/speaker-detector.js'
import { createStore } from '#core/store.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createFakeAudio } from '#test/fakes/fake-audio.js'
import {
  createFakeDocumentPicker, createFakePhotoLibrary, createFakeShareSheet
} from '#test/fakes/fake-file-destinations.js'
import { createFakeKeyValueStore } from '#test/fakes/fake-key-value-store.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { createFakeTranscoder } from '#test/fakes/fake-transcoder.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

/** With the `keyValueStore` of an earlier rig, it is that app after a restart. */
export async function createEditorRig (take, { keyValueStore = createFakeKeyValueStore() } = {}) {
  const time = createVirtualTime()
  const clock = time.createClock()
  const mediaStore = createMemoryMediaStore()
  const services = {
    clock,
    keyValueStore,
    mediaStore,
    audio: createFakeAudio({ clock }),
    documentPicker: createFakeDocumentPicker({ mediaStore }),
    logger: createFakeLogger(),
    photoLibrary: createFakePhotoLibrary({ mediaStore }),
    shareSheet: createFakeShareSheet({ mediaStore }),
    system: createFakeSystem(),
    transcoder: createFakeTranscoder({ clock, mediaStore })
  }
  const store = createStore({ logger: services.logger })
  const notices = createNoticesController({ store, logger: services.logger })
  const recordStore = createRecordStore({ keyValueStore, clock, onUnreadableRecord: notices.reportError })
  const collection = createPersistedCollection({ store, clock, recordStore, notices, ...TAKE_COLLECTION })
  const takes = createTakesController({ store, logger: services.logger, mediaStore, recordStore, collection, notices })
  const crypto = { getRandomBytes: randomBytes }
  const projects = createProjectsController({ store, clock, crypto, recordStore, notices })
  await takes.initialize()
  await projects.initialize()
  await takes.createTake(take)
  const getTake = () => selectTakeById(store.getState(), take.id)
  const { audio, documentPicker, logger, photoLibrary, shareSheet, system, transcoder } = services
  const levels = createLevelsController({
    store, logger, mediaStore, transcoder, takeWriter: takes.writers.levels, selectLockedPaths
  })
  const { loadLevels } = levels
  const loudness = createLoudnessController({ store, clock, transcoder, notices, loadLevels })
  const { prepareAudioPlan } = loudness
  const editor = createEditorController({
    store,
    audio,
    clock,
    logger,
    system,
    transcoder,
    notices,
    takeWriter: takes.writers.edit,
    discardClip: takes.discardClip,
    levels,
    createSpeakerDetector,
    prepareAudioPlan
  })
  const audioAlignment = createAudioAlignmentController({
    store,
    clock,
    logger,
    transcoder,
    notices,
    takeWriter: takes.writers.audioDelay,
    loadLevels,
    moveClip: editor.moveClip
  })

  return {
    time,
    services,
    store,
    takes,
    levels,
    projects,
    loudness,
    editor,
    audioAlignment,
    exporter: createExportController({
      assertUnlocked: () => {},
      createPartCache: () => null,
      store,
      clock,
      documentPicker,
      logger,
      mediaStore,
      photoLibrary,
      shareSheet,
      system,
      transcoder,
      notices,
      selectLockedPaths,
      takeWriter: takes.writers.export,
      projects,
      setRender: takes.setRender,
      prepareAudioPlan,
      measureAudioDelays: audioAlignment.measureDelays,
      isAutoSaveAllowed: () => true
    }),
    getTake,
    getTimeline: () => selectTimeline(getTake()),
    listNoticeCodes: () => store.getState().notices.map(({ code }) => code)
  }
}
