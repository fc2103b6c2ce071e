/** The calls of one subject, by name. */
typealias Driver = Map<String, (Json) -> Any?>

private val DRIVER_FACTORIES = mapOf<String, (Json) -> Driver>(
    "AudioMeter" to { createMeterDriver() },
    "AudioMixer" to ::createMixerDriver,
    "AudioSource" to ::createSourceDriver,
    "AudioTimeline" to ::createAudioTimelineDriver,
    "CaptureTimes" to { createCaptureTimesDriver() },
    "FragmentWriter" to ::createFragmentWriterDriver,
    "FrameGeometry" to { createFrameGeometryDriver() },
    "FrameRate" to ::createFrameRateDriver,
    "HevcBitRate" to { createBitRateDriver() },
    "LevelMeter" to { createLevelMeterDriver() },
    "ProxyQueue" to ::createProxyQueueDriver,
    "ProxyTimeline" to ::createProxyTimelineDriver,
    "RecordingTimeline" to ::createRecordingDriver,
    "SampleRing" to { createRingDriver() },
)

fun main() {
    val calls = generateSequence(::readlnOrNull).map(::parseJson).toList()
    val driver = DRIVER_FACTORIES.getValue(calls[0]["subject"].string)(calls[0])
    println("null")
    for (call in calls.drop(1)) {
        val runCall = driver.getValue(call["call"].string)
        println(formatJson(runCatching { runCall(call) }.getOrElse { mapOf("error" to it.message.toString()) }))
    }
}
