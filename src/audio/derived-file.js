/**
 * Runs `write`, which derives `outputPath` from `sourcePath`. If it rejects, the output is removed.
 * Equal paths are refused, because both writing and that removal would destroy the source.
 */
export async function writeDerivedFile ({ fileSystem, sourcePath, outputPath }, write) {
  if (outputPath === sourcePath) throw new Error(`outputPath equals sourcePath ${sourcePath}`)
  try {
    return await write()
  } catch (error) {
    await fileSystem.remove(outputPath)
    throw error
  }
}
