export interface Output {
  isTTY?: boolean;
  write(text: string): unknown;
}

/** The process that the command runs in, handed in by the entry point. */
export interface Host {
  env: Record<string, string | undefined>;
  homeDir: string;
  stdout: Output;
  stderr: Output;
  wait(seconds: number): Promise<void>;
}
