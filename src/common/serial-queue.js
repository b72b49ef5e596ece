/** Returns `enqueue(task)`, which runs each task after every earlier task has settled. */
export function createSerialQueue () {
  let tail = Promise.resolve()

  return function enqueue (task) {
    const result = tail.then(task)
    // The caller receives the rejection through `result`; it must not block later tasks.
    tail = result.catch(() => {})
    return result
  }
}
