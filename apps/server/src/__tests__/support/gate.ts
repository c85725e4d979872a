/** A promise that the test resolves by hand, to hold something at a chosen point. */
export function gate() {
  let open!: () => void;
  const opened = new Promise<void>(resolve => (open = resolve));
  return { open, opened };
}
