import { defineFaultTest } from '#test/integration/screen-state/fault-runner.js'

for (const role of ['lead', 'deck', 'camera', 'remote']) defineFaultTest(role)
