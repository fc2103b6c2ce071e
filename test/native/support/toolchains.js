// Compiles the platform-free Kotlin and Swift with their drivers: programs that answer each line of JSON with one.

import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'

import { readSources } from '#test/support/native-sources.js'

const OUTPUT_DIRECTORY = 'build/native'

export const listPaths = (directories, pattern) =>
  directories.flatMap((directory) => readSources(directory, pattern)).map(({ path }) => path)

const runCommand = ([command, ...args], input) =>
  execFileSync(command, args, { input, encoding: 'utf8', maxBuffer: Infinity })

/** SWIFT_ROOT names a root file system that has the Swift toolchain, if this system has none. */
export function runSwiftCommand (commandLine, input) {
  const { SWIFT_ROOT: root } = process.env
  const mounts = ['--bind', root, '/', '--proc', '/proc', '--dev', '/dev', '--bind', process.cwd(), '/mnt']
  return runCommand(root ? ['bwrap', ...mounts, '--chdir', '/mnt', ...commandLine] : commandLine, input)
}

const createCallRunner = (runProgram) => (calls) =>
  runProgram(calls.map((call) => `${JSON.stringify(call)}\n`).join('')).trim().split('\n')
    .map((line) => JSON.parse(line))

export function compileKotlin () {
  const jarPath = `${OUTPUT_DIRECTORY}/driver.jar`
  const paths = listPaths(['android/app/src/main/java/app/tallycut/logic', 'test/native/kotlin'], /\.kt$/)
  runCommand(['kotlinc', ...paths, '-include-runtime', '-d', jarPath])
  return createCallRunner((input) => runCommand(['java', '-jar', jarPath], input))
}

export function compileSwift () {
  const programPath = `${OUTPUT_DIRECTORY}/driver`
  const paths = listPaths(['ios/Tallycut/Logic', 'ios/TallycutWatch/Logic', 'test/native/swift'], /\.swift$/)
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  runSwiftCommand(['swiftc', '-swift-version', '5', '-warnings-as-errors', ...paths, '-o', programPath])
  return createCallRunner((input) => runSwiftCommand([programPath], input))
}
