export function createCaptureTables () {}
