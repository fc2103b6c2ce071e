/**
 * A JSON value. Kotlin's standard library has no parser, and this one reads only the tests' input, which has no
 * escapes.
 */
class Json(private val value: Any?) {
    val string get() = value as String
    val long get() = string.toLong()
    val int get() = string.toInt()
    val float get() = string.toFloat()
    val boolean get() = string.toBooleanStrict()
    val list get() = (value as List<*>).map(::Json)
    val samples get() = list.map { it.string.toShort() }.toShortArray()

    operator fun get(key: String) = requireNotNull(findValue(key)) { "key $key is missing" }

    fun findValue(key: String) = (value as Map<*, *>)[key]?.let(::Json)
}

fun parseJson(text: String): Json {
    val tokens = Regex("\"[^\"]*\"|[-+.\\w]+|[\\[\\]{}]").findAll(text).map { it.value }.iterator()

    // Returns null at the end of an array or an object.
    fun readValue(): Any? = when (val token = tokens.next()) {
        "]", "}" -> null
        "[" -> generateSequence(::readValue).toList()
        "{" -> generateSequence(::readValue).chunked(2).associate { (key, value) -> key to value }
        else -> token.trim('"')
    }
    return Json(readValue())
}

fun formatJson(value: Any?): String = when (value) {
    is Unit -> "null"
    is String -> "\"${value.replace('"', '\'')}\""
    is ShortArray -> value.contentToString()
    is List<*> -> value.joinToString(",", "[", "]", transform = ::formatJson)
    is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "${formatJson(it.key)}:${formatJson(it.value)}" }
    else -> value.toString()
}
