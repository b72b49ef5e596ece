// The locations that are mounted as screens, from the bottom up, and the ones that are sliding in or out.

export function createScreenStack (location) {
  return { locations: [location], leavingLocation: null, enteringKey: null }
}

/** `navigationType` is React Router's: 'PUSH', 'POP' or 'REPLACE'. */
export function updateScreenStack (stack, location, navigationType) {
  const { locations } = stack
  if (locations.at(-1).key === location.key) return stack
  if (navigationType === 'PUSH') return { locations: [...locations, location], leavingLocation: null, enteringKey: location.key }

  const topIndex = locations.length - 1
  const index = navigationType === 'POP' ? locations.findIndex(({ key }) => key === location.key) : topIndex
  return { locations: [...locations.slice(0, Math.max(index, 0)), location], leavingLocation: locations[topIndex], enteringKey: null }
}

/** Records the end of the slide of the screen at `locationKey`, unless a later navigation has replaced that slide. */
export function endScreenSlide (stack, locationKey, hasLeft) {
  if (hasLeft) return stack.leavingLocation?.key === locationKey ? { ...stack, leavingLocation: null } : stack
  return stack.enteringKey === locationKey ? { ...stack, enteringKey: null } : stack
}
