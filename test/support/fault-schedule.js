// Seeded fault schedules for the upload and restore tests.

import fc from 'fast-check'
import { drainQueue, KIB } from './drive-app.js'

const byteCount = fc.integer({ min: 0, max: 600 * KIB })

/** A step is a server fault, or one of the events 'expireTokens', 'expireSessions', 'goOffline' and 'killApp'. */
const step = fc.oneof(
  fc.record({ type: fc.constantFrom('dropRequest', 'dropResponse'), afterBytes: byteCount }),
  fc.constant({ type: 'loseResponse' }),
  fc.record({ type: fc.constant('acceptPartially'), byteCount }),
  fc.record({ type: fc.constant('error'), status: fc.constantFrom(429, 500, 502, 503, 504) }),
  fc.record({ type: fc.constant('html'), status: fc.constantFrom(200, 403, 429, 502) }),
  fc.record({ event: fc.constantFrom('expireTokens', 'expireSessions', 'goOffline') }),
  fc.constant({ event: 'killApp' })
)

// Both variants of each behaviour that Google does not document.
const stage = fc.constantFrom('initiation', 'chunk', 'completion')
const serverOptions = fc.record({
  idConflictStage: stage,
  missingParentStage: stage,
  completionStatus: fc.constantFrom(200, 201),
  expiredSessionStatus: fc.constantFrom(404, 410),
  isCompletedSessionRetained: fc.boolean(),
  isSessionTokenChecked: fc.boolean(),
  isUnalignedChunkRejected: fc.boolean(),
  commitGranularityBytes: fc.constantFrom(1, 256 * KIB),
  nameSearchLagMs: fc.constantFrom(0, 24 * 3_600_000),
  isDeletedIdReusable: fc.boolean(),
  isDownloadRangeIgnored: fc.boolean(),
  isRootReadable: fc.boolean(),
  hasEmptyPages: fc.boolean()
})

// The percentage of each kind's first requests that get a step. Transfers get more, because lookups outnumber them.
const STEP_PERCENT_BY_KIND = { token: 20, list: 15, get: 15, generateIds: 15, create: 35, initiate: 25, status: 25, chunk: 75, multipart: 45, download: 55 }

function createStepList (percent, length) {
  const optionalStep = fc.oneof({ arbitrary: fc.constant(null), weight: 100 - percent }, { arbitrary: step, weight: percent })
  return fc.array(optionalStep, { minLength: length, maxLength: length })
}

/** Returns `count` schedules. `steps[kind][n]` applies to the nth request of that kind, and null leaves it alone. */
export function createFaultSchedules ({ seed, count, stepCount }) {
  const steps = fc.record(Object.fromEntries(Object.entries(STEP_PERCENT_BY_KIND).map(([kind, percent]) => [kind, createStepList(percent, stepCount)])))
  const schedule = fc.record({ platform: fc.constantFrom('ios', 'android'), serverOptions, steps })
  return fc.sample(fc.noBias(schedule), { seed, numRuns: count })
}

/** Runs the queue under `steps` until it is empty. It relaunches a killed app, and retries a job that used up its attempts. */
export async function runFaultSchedule ({ fixture, app: initialApp, steps }) {
  const { server } = fixture
  const { network } = initialApp.device
  const remainingSteps = structuredClone(steps)
  let app = initialApp
  let reportKill

  const events = {
    expireTokens: server.expireTokens,
    expireSessions: server.expireSessions,
    goOffline: () => network.setConnection('none'),
    killApp () {
      app.device.kill()
      reportKill()
    }
  }
  server.setFaultInjector(({ kind }) => {
    const nextStep = remainingSteps[kind]?.shift()
    if (!nextStep?.event) return nextStep
    events[nextStep.event]()
  })

  for (;;) {
    await Promise.race([drainQueue(app), new Promise(resolve => { reportKill = resolve })])
    if (!app.device.isRunning()) app = await fixture.relaunchApp(app)
    if (app.getJobs().length === 0) break

    network.setConnection('wifi')
    for (const job of app.getJobs().filter(({ state }) => state === 'failed')) {
      if (app.jobStore.getJob(job.recordingId).attempts < 5) throw new Error(`Job failed before its last attempt with errorCode ${job.errorCode}`)
      app.transfers.retry(job.id)
    }
  }
  server.clearFaults()
  return app
}
