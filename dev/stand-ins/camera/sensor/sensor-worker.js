// Runs one phone's sensor off the page's thread, where a hidden tab does not throttle it. The worker's name holds the
// sensor's options as JSON.

import { expose } from 'comlink'

import { createSensor } from './sensor.js'

expose(createSensor(JSON.parse(self.name)))
