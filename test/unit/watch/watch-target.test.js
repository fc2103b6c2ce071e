import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { XcodeProject } from '@bacons/xcode'
import plist from 'plist'

const { targets } = XcodeProject.open('ios/Tallycut.xcodeproj/project.pbxproj').rootObject.props
const [phoneTarget, watchTarget] = ['Tallycut', 'TallycutWatch'].map((name) =>
  targets.find(({ props }) => props.name === name))

const getSettings = (target, name) =>
  target.props.buildConfigurationList.props.buildConfigurations.find(({ props }) => props.name ===
    name).props.buildSettings

test('the phone app builds and embeds the watch app', () => {
  const embedPhase = phoneTarget.props.buildPhases.find(({ props }) =>
    props.dstPath === '$(CONTENTS_FOLDER_PATH)/Watch')
  assert.deepEqual(embedPhase.props.files.map(({ props }) => props.fileRef.uuid), [
    watchTarget.props.productReference.uuid
  ])
  assert.ok(phoneTarget.props.dependencies.some(({ props }) => props.target === watchTarget))
})

for (const configuration of ['Debug', 'Release']) {
  test(`the ${configuration} watch app has its companion's identifier and version`, () => {
    const [phone, watch] = [phoneTarget, watchTarget].map((target) => getSettings(target, configuration))
    const info = plist.parse(readFileSync(`ios/${watch.INFOPLIST_FILE}`, 'utf8'))

    assert.deepEqual([watch.SDKROOT, info.WKApplication], ['watchos', true])
    assert.equal(info.WKCompanionAppBundleIdentifier, phone.PRODUCT_BUNDLE_IDENTIFIER)
    assert.ok(watch.PRODUCT_BUNDLE_IDENTIFIER.startsWith(`${phone.PRODUCT_BUNDLE_IDENTIFIER}.`))
    for (const name of ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION']) assert.equal(watch[name], phone[name])
  })
}
