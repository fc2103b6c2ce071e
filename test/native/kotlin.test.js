import { defineFragmentWriterTests } from './fragment-writer-cases.js'
import { compileKotlin } from './support/toolchains.js'
import { defineVectorTests } from './support/vectors.js'

const runCalls = compileKotlin()

defineVectorTests('Kotlin', runCalls)
defineFragmentWriterTests(runCalls)
