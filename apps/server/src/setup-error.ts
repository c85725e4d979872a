/** Something that whoever runs the server has to put right. The message says how. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
