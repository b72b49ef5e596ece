const DRAG_STEP_COUNT = 12
const FRAME_MS = 16
// A finger that lifts sooner after moving starts a fling, and Chromium ignores the tap that ends a fling.
const FLING_TIMEOUT_MS = 150

/** What a user does in an app from createTestApp. Controls are found by role and accessible name. */
export function createUser ({ page }) {
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true })
  const tapControl = (name, role) => getControl(name, role).tap()
  const waitForText = text => page.getByText(text).filter({ visible: true }).last().waitFor()

  /** Holds a finger at an offset from the centre of `locator` for `holdMs`, then moves it by `{ x, y }` and lifts it. */
  async function dragControl (locator, { x = 0, y = 0, offsetX = 0, offsetY = 0, holdMs = 0 }) {
    await locator.tap({ trial: true })
    const box = await locator.boundingBox()
    const session = await page.context().newCDPSession(page)
    const getPoint = fraction => ({ x: box.x + box.width / 2 + offsetX + x * fraction, y: box.y + box.height / 2 + offsetY + y * fraction })

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [getPoint(0)] })
    await page.waitForTimeout(holdMs)
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [getPoint(step / DRAG_STEP_COUNT)] })
      await page.waitForTimeout(FRAME_MS)
    }
    await page.waitForTimeout(FLING_TIMEOUT_MS)
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
    await session.detach()
  }

  /** Taps the control that opens the sign-in browser, and allows access for the given test account. */
  async function signIn (controlName, email = 'personal@example.com') {
    const [consentPage] = await Promise.all([page.waitForEvent('popup'), tapControl(controlName)])
    await consentPage.getByRole('radio', { name: email }).check()
    await Promise.all([consentPage.waitForEvent('close'), consentPage.getByRole('button', { name: 'Allow' }).dispatchEvent('click')])
  }

  return { getControl, tapControl, waitForText, dragControl, signIn }
}
