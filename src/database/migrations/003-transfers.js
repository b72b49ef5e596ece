export function createTransferTables () {}
