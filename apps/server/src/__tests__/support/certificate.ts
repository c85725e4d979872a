import { execFileSync } from 'node:child_process';

const MAKE_CERTIFICATE = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -';

let pem: string | undefined;

/** A self-signed certificate for localhost and its key, as one PEM text. */
export function selfSignedPem() {
  pem ??= execFileSync('openssl', MAKE_CERTIFICATE.split(' '), { encoding: 'utf8', stdio: 'pipe' });
  return pem;
}
