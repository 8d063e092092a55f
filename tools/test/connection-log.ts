import { appendFileSync } from 'node:fs';

export interface LoggedConnection {
  /** `reference` is Home Assistant's own frontend, opened only to compare with. */
  by: 'phone' | 'browser' | 'reference';
  origin: string;
  /** The origins that the owner's settings allowed at that moment. */
  allowed: string[];
}

/** Undefined for an address that names no host, such as `data:`. A socket has the origin of its server. */
export function webOrigin(url: string): string | undefined {
  return /^(http|ws)s?:/.test(url) && URL.canParse(url)
    ? new URL(url.replace(/^ws/, 'http')).origin
    : undefined;
}

/** Appends to the file that `CONNECTION_LOG` names, which child processes inherit. It holds no path or query. */
export function appendConnection(by: LoggedConnection['by'], url: string, allowedUrls: string[]): void {
  const file = process.env.CONNECTION_LOG;
  const origin = webOrigin(url);
  if (!file || !origin) return;
  const entry: LoggedConnection = {
    by,
    origin,
    allowed: allowedUrls.flatMap((each) => webOrigin(each) ?? []),
  };
  appendFileSync(file, `${JSON.stringify(entry)}\n`);
}
