import app.tallycut.logic.RecordingTimeline
import app.tallycut.logic.computeChunkTimeUs
import app.tallycut.logic.computeFrameTimeUs
import app.tallycut.logic.computeHevcBitRate
import app.tallycut.logic.mp4.FragmentWriter
import app.tallycut.logic.mp4.MovieHeader
import app.tallycut.logic.mp4.VideoCodec
import app.tallycut.logic.mp4.VideoTrack
import java.io.File

fun createRecordingDriver(setup: Json): Driver {
    val timeline = RecordingTimeline(setup["frameDurationUs"].long)
    return mapOf(
        "acceptsFrame" to { timeline.acceptsFrame(it["capturedAtUs"].long) },
        "addFrames" to
            { call -> mapOf("audio" to call["timesUs"].list.flatMap { timeline.addFrame(it.long).toList() }) },
        "addChunk" to { mapOf("audio" to timeline.addChunk(parseChunk(it))) },
        "requestStop" to { timeline.requestStop(it["atUs"].long) },
        "getFirstFrameUs" to { timeline.firstFrameUs },
        "takeDropReport" to { timeline.takeDropReport() },
        "takeProgressReport" to { timeline.takeProgressReport() },
        "finish" to {
            timeline.finish()?.run {
                mapOf("durationUs" to durationUs, "droppedFrameCount" to droppedFrameCount, "audio" to trailingSamples)
            }
        },
    )
}

fun createFrameRateDriver(setup: Json): Driver {
    val frameRate = parseFrameRate(setup)
    return mapOf(
        "convertFrameToUs" to { frameRate.convertFrameToUs(it["frameIndex"].int) },
        "convertUsToFrame" to { frameRate.convertUsToFrame(it["elapsedUs"].long) },
        "computeMidpointUs" to { frameRate.computeMidpointUs(it["frameIndex"].int) },
    )
}

fun createCaptureTimesDriver(): Driver = mapOf(
    "computeFrameTimeUs" to { computeFrameTimeUs(it["timestampUs"].long, it["uptimeUs"].long, it["nowUs"].long) },
    "computeChunkTimeUs" to
        { computeChunkTimeUs(it.findValue("timestampUs")?.long, it["frameCount"].int, it["nowUs"].long) },
)

fun createBitRateDriver(): Driver = mapOf(
    "computeHevcBitRate" to {
        computeHevcBitRate(it["width"].int, it["height"].int, it["fps"].int)
    },
)

private fun parseVideoTrack(setup: Json): VideoTrack {
    val codec = VideoCodec(setup["isHevc"].boolean, setup["codecConfig"].list.map { it.int.toByte() }.toByteArray())
    val colorTags = setup.findValue("colorTags")
        ?.let { VideoTrack.ColorTags(it["primaries"].int, it["transfer"].int, it["matrix"].int, isFullRange = false) }
    return VideoTrack(codec, setup["width"].int, setup["height"].int, setup["rotationDegrees"].int, colorTags)
}

fun createFragmentWriterDriver(setup: Json): Driver {
    val header = MovieHeader(
        video = parseVideoTrack(setup).takeIf { setup["hasVideo"].boolean },
        audioBitRate = 128_000.takeIf { setup["hasAudio"].boolean },
        createdAtMs = setup["createdAtMs"].long,
    )
    val writer = FragmentWriter(File(setup["path"].string).outputStream().channel, header)
    val readPacket = { call: Json ->
        File(call["path"].string).readBytes()
            .copyOfRange(call["offset"].int, call["offset"].int + call["sizeBytes"].int)
    }
    return mapOf(
        "appendFrame" to { writer.appendFrame(readPacket(it), it["timeUs"].long, it["isKeyFrame"].boolean) },
        "appendAudioPacket" to { writer.appendAudioPacket(readPacket(it)) },
        "appendLevels" to { writer.appendLevels(byteArrayOf(it["code"].int.toByte(), 0)) },
        "finish" to { writer.finish(it["endUs"].long) },
    )
}
