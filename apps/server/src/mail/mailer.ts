export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if mail can't go out just now. A mailer that can't fail needs none. */
  checkReady?(): Promise<void>;
  send(mail: Mail): Promise<void>;
}
