// `npm run sync:xcode`: lists every source file under ios/<target>/ in that Xcode target, for those who edit without
// Xcode. Files that no longer exist are removed.

import { existsSync, readdirSync, writeFileSync } from 'node:fs'

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import { build } from '@bacons/xcode/json'

const PROJECT_PATH = 'ios/Tallycut.xcodeproj/project.pbxproj'

function ensureGroup (parent, name) {
  return parent.getChildGroups().find((group) => group.getDisplayName() === name) ??
    parent.createGroup({ name, sourceTree: '<group>' })
}

const project = XcodeProject.open(PROJECT_PATH)
const { mainGroup, targets } = project.rootObject.props

for (const target of targets.filter((candidate) => PBXNativeTarget.is(candidate))) {
  const sourcesPhase = target.getSourcesBuildPhase()

  for (const buildFile of [...sourcesPhase.props.files]) {
    const { fileRef } = buildFile.props
    if (existsSync(`ios/${fileRef.props.path}`)) continue
    buildFile.removeFromProject()
    fileRef.removeFromProject()
  }

  const listedPaths = new Set(sourcesPhase.props.files.map((buildFile) => buildFile.props.fileRef.props.path))
  const missingPaths = readdirSync(`ios/${target.props.name}`, { recursive: true })
    .map((path) => `${target.props.name}/${path}`)
    .filter((path) => /\.(swift|m)$/.test(path) && !listedPaths.has(path))
    .sort()

  for (const path of missingPaths) {
    const segments = path.split('/')
    const group = segments.slice(0, -1).reduce(ensureGroup, mainGroup)
    sourcesPhase.createFile({ fileRef: group.createFile({ name: segments.at(-1), path, sourceTree: '<group>' }) })
  }
}

writeFileSync(PROJECT_PATH, build(project.toJSON()))
