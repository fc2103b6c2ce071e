/**
 * Android's camera streams, which need no view. `setPipeline` applies to the session's next configuration:
 *
 *   opengl     One stream, drawn for the encoder, the live proxy and the frame reader.
 *   direct     The camera draws on the encoder's surface. The preview output, if connected, feeds the frame reader.
 *   highSpeed  As `direct`, in a high-speed session.
 *   sensor     No video stream. The preview output is 4:3, and feeds the frame reader.
 *
 * `videoStreamState` ({ failedStage, message }) follows each start of the video stream, and a later failure of OpenGL.
 * `failedStage` is null, `opengl` or `encoder`.
 *
 * The frame methods wait for the reader's next frame, also while the camera is closed. They make it upright for the
 * rotation given to `setDeviceRotation`.
 * - `encodeFrame` gives { jpegBase64, width, height, capturedAtUs }. `quality` is 0 to 100.
 * - `saveFrame` gives the path of a temporary JPEG file.
 * - `acquireFrame` gives { frameId, pointer, width, height, rotationDegrees }. `pointer` is the decimal address of an
 *   AHardwareBuffer that the GPU can sample, and is valid until `releaseFrame`.
 */

export const VIEWFINDER_VIEW_NAME = 'TallycutViewfinder'

export const VIDEO_STREAM_MODULE = {
  name: 'TallycutVideoStream',
  platforms: ['android'],
  methods: {
    setPipeline: ['kind'],
    setDeviceRotation: ['rotationDegrees'],
    acquireFrame: [],
    releaseFrame: ['frameId'],
    encodeFrame: ['maxEdgePx', 'quality'],
    saveFrame: []
  },
  events: ['videoStreamState']
}
