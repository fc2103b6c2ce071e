import app.tallycut.logic.AudioChunk
import app.tallycut.logic.AudioMeter
import app.tallycut.logic.AudioMixer
import app.tallycut.logic.AudioSource
import app.tallycut.logic.AudioTimeline
import app.tallycut.logic.LevelMeter
import app.tallycut.logic.SampleRing
import java.nio.FloatBuffer

fun parseChunk(json: Json) = AudioChunk(json["audio"].samples, json["capturedAtUs"].long)

fun createAudioTimelineDriver(setup: Json): Driver {
    val timeline = AudioTimeline(setup["originUs"].long)
    return mapOf(
        "alignChunk" to { mapOf("audio" to timeline.alignChunk(parseChunk(it))) },
        "padSilence" to { mapOf("audio" to timeline.padSilence(it["untilUs"].long)) },
    )
}

fun createMeterDriver(): Driver {
    val meter = AudioMeter()
    return mapOf(
        "measureLevels" to { call ->
            meter.measureLevels(call["audio"].samples).map { mapOf("rms" to it.rms, "peak" to it.peak) }
        },
        "downmixSamples" to { meter.downmixSamples(it["samples"].samples) },
    )
}

fun createLevelMeterDriver(): Driver {
    val meter = LevelMeter()
    return mapOf(
        "addSamples" to { call -> repeat(call["repeatCount"].int) { meter.addSamples(call["samples"].samples) } },
        "finishBlock" to { meter.finishBlock() },
        "takeBytes" to { meter.takeBytes().map { byte -> byte.toInt() and 0xff } },
    )
}

fun createMixerDriver(setup: Json): Driver {
    val plan = setup["plan"]
    val items = plan["tracks"].list.flatMap { it.list }.map {
        val path = it["path"].string
        AudioMixer.Item(
            path,
            it["outputStartSample"].long,
            it["sourceStartSample"].long,
            it["sampleCount"].long,
            it["gain"].float,
        )
    }
    val gainPoints = plan.findValue("gainPoints")?.list.orEmpty().map {
        AudioMixer.GainPoint(it["sample"].long, it["gain"].float)
    }
    val limiterCeiling = plan.findValue("limiterCeiling")?.float ?: 1f
    val mixer =
        AudioMixer(items, gainPoints, plan["fadeSampleCount"].int, plan["limiterThreshold"].float, limiterCeiling)
    val readSamples = { path: String, startSample: Long, sampleCount: Int ->
        setup["sources"][path]["audio"].samples.copyOfRange(
            2 * startSample.toInt(),
            2 * (startSample.toInt() + sampleCount),
        )
    }
    return mapOf(
        "mixSamples" to
            { mapOf("audio" to mixer.mixSamples(it["startSample"].long, it["endSample"].long, readSamples)) },
    )
}

private class ListDecoder(private val chunks: List<AudioSource.Chunk>) : AudioSource.Decoder {
    var seekCount = 0
    private var chunkIndex = 0

    override fun seekToSample(sample: Long) {
        seekCount++
        chunkIndex = maxOf(0, chunks.indexOfLast { it.startSample <= sample })
    }

    override fun readChunk() = chunks.getOrNull(chunkIndex++)

    override fun close() = Unit
}

fun createSourceDriver(setup: Json): Driver {
    val decoder =
        ListDecoder(setup["chunks"].list.map { AudioSource.Chunk(it["startSample"].long, it["audio"].samples) })
    val source = AudioSource(decoder)
    return mapOf(
        "readSamples" to {
            mapOf(
                "audio" to source.readSamples(it["startSample"].long, it["sampleCount"].int),
                "seekCount" to decoder.seekCount,
            )
        },
    )
}

fun createRingDriver(): Driver {
    val ring = SampleRing()
    return mapOf(
        "mixSamples" to { call ->
            val samples = FloatBuffer.wrap(call["samples"].list.map { it.float }.toFloatArray())
            ring.mixSamples(samples, call["startSample"].long, call["gain"].float)
        },
        "takeSamples" to {
            mapOf(
                "samples" to FloatArray(it["sampleCount"].int).also(ring::takeSamples).toList(),
                "positionSample" to ring.positionSample,
            )
        },
    )
}
