// The takes, editor and export controllers on fakes, holding one take.

import { createEditorController } from '#core/editing/editor/editor-controller.js'
import { selectTimeline } from '#core/editing/editor/editor-selectors.js'
import { createExportController } from '#core/editing/export/export-controller.js'
import { createNoticesController } from '#core/foundation/notices/notices-controller.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'
import { createTakesController } from '#core/library/takes/takes-controller.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { createStore } from '#core/store.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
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
  const takes = createTakesController({ store, services, recordStore, notices })
  await takes.initialize()
  await takes.createTake(take)
  const getTake = () => selectTakeById(store.getState(), take.id)

  return {
    time,
    services,
    store,
    takes,
    editor: createEditorController({ store, services, notices, takes }),
    exporter: createExportController({ store, services, notices, takes }),
    getTake,
    getTimeline: () => selectTimeline(getTake()),
    listNoticeCodes: () => store.getState().notices.map(({ code }) => code)
  }
}
