import app.tallycut.logic.FrameRate
import app.tallycut.logic.ProxyQueue
import app.tallycut.logic.ProxyTimeline
import app.tallycut.logic.computeFrameSize
import app.tallycut.logic.computeTextureMatrix
import app.tallycut.logic.computeUprightRotation

fun parseFrameRate(setup: Json) = FrameRate(setup["numerator"].int, setup["denominator"].int)

fun createProxyTimelineDriver(setup: Json): Driver {
    val timeline = ProxyTimeline(parseFrameRate(setup))
    return mapOf(
        "offerFrames" to { call ->
            val isBusy = call.findValue("isBusy")?.boolean == true
            val writtenIndexes = mutableListOf<Int>()
            for (sourceFrame in call["startFrame"].long until call["endFrame"].long) {
                timeline.offerFrame((2 * sourceFrame + 1) * 500_000 / setup["sourceFps"].long) {
                    !isBusy && writtenIndexes.add(it)
                }
            }
            mapOf("writtenIndexes" to writtenIndexes, "frameCount" to timeline.frameCount)
        },
    )
}

fun createProxyQueueDriver(setup: Json): Driver {
    val queue = ProxyQueue<Long>(parseFrameRate(setup), setup["sourceFrameDurationUs"].long)
    val listTimes = { call: Json -> call["timesUs"].list.map { it.long } }
    return mapOf(
        "offerFrames" to { call ->
            listTimes(call).map { queue.offerFrame(it, call.findValue("isEncoderStarted")?.boolean != false) }
        },
        "addEncodedFrames" to { call -> listTimes(call).forEach { queue.addEncodedFrame(it, it) } },
        "confirmFrames" to { call -> listTimes(call).forEach(queue::confirmFrame) },
        "takeConfirmedFrames" to { mapOf("timesUs" to queue.takeConfirmedFrames(), "durationUs" to queue.durationUs) },
    )
}

fun createFrameGeometryDriver(): Driver = mapOf(
    "computeUprightRotation" to
        { computeUprightRotation(it["natural"].int, it["device"].int, it["isFrontFacing"].boolean) },
    "computeFrameSize" to
        { computeFrameSize(it["width"].int, it["height"].int, it["rotationDegrees"].int, it["maxEdgePx"].int) },
    // The texture coordinates that the output shows at its top left, top right and bottom left.
    "mapCorners" to { call ->
        val matrix = computeTextureMatrix(
            call["surfaceMatrix"].list.map { it.float }.toFloatArray(),
            call["rotationDegrees"].int,
        )
        listOf(0 to 1, 1 to 1, 0 to 0).map { (x, y) ->
            List(2) { axis -> x * matrix[axis] + y * matrix[4 + axis] + matrix[12 + axis] }
        }
    },
)
