import { createFakeClock } from '#test/fakes/clock.js'
import { launchConnectedApp, launchDriveApp } from './drive-app.js'
import { startTestDriveServer } from './drive-server.js'

/** Gives each test of the calling file its own Drive server and clock, and kills the apps that it launched. */
export function setUpDriveFixture () {
  const devices = new Set()

  async function launchWith (launch, options) {
    const app = await launch({ server: fixture.server, clock: fixture.clock, ...options })
    devices.add(app.device)
    return app
  }

  const fixture = {
    launchApp: options => launchWith(launchDriveApp, options),
    launchConnectedApp: options => launchWith(launchConnectedApp, options),
    relaunchApp: ({ device }) => launchWith(launchDriveApp, { device })
  }

  beforeEach(async () => {
    fixture.clock = createFakeClock()
    fixture.server = await startTestDriveServer({ clock: fixture.clock })
  })

  afterEach(async () => {
    for (const device of devices) device.kill()
    devices.clear()
    await fixture.server.close()
  })

  return fixture
}
