/** Returns the index of the last item whose `key` is at most `value`, or -1. `items` is ordered by `key`. */
export function findFloorIndex (items, key, value) {
  let lowIndex = 0
  let highIndex = items.length
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1
    if (items[middleIndex][key] <= value) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex - 1
}
