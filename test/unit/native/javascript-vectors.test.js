import { runJavaScriptCalls } from '#test/native/support/javascript-drivers.js'
import { defineVectorTests } from '#test/native/support/vectors.js'

defineVectorTests('JavaScript', runJavaScriptCalls)
