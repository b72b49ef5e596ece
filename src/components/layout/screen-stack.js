// The locations that are mounted as screens, from the bottom up, and the one that is sliding out.

export function createScreenStack (location) {
  return { locations: [location], leavingLocation: null, pushedKey: null }
}

/** `navigationType` is React Router's: 'PUSH', 'POP' or 'REPLACE'. */
export function updateScreenStack ({ locations }, location, navigationType) {
  if (navigationType === 'PUSH') return { locations: [...locations, location], leavingLocation: null, pushedKey: location.key }

  const topIndex = locations.length - 1
  const index = navigationType === 'POP' ? locations.findIndex(({ key }) => key === location.key) : topIndex
  return { locations: [...locations.slice(0, Math.max(index, 0)), location], leavingLocation: locations[topIndex], pushedKey: null }
}
