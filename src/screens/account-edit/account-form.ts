import { originsOf } from '@/home-assistant/address';
import type { Access } from '@/home-assistant/open-session';
import type { Translate } from '@/i18n/translator';
import * as v from '@/libraries/valibot';

const MAX_NAME_LENGTH = 40;

/** OkHttp throws, outside JavaScript's reach, at any other character in a header. */
const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+)\s*:\s*([ -~]+)$/;
const RESERVED_HEADER = /^(host|connection|upgrade|content-.*|transfer-encoding|sec-websocket-.*)$/i;

export interface AccountFields {
  name: string;
  address: string;
  token: string;
  headers: string;
}

export interface AccountEntry {
  name: string;
  /** Where the server may be, the likeliest first. */
  origins: string[];
  /** Empty only if the owner is about to sign in. */
  token: string;
  headers?: Record<string, string>;
}

interface SchemaOptions {
  saved?: Access;
  signsIn?: boolean;
}

/** An empty token keeps the saved one, but only for the address that it was saved for. */
export function accountSchema(
  t: Translate,
  { saved, signsIn }: SchemaOptions = {},
): v.Schema<AccountEntry, AccountFields> {
  const nameError = t('app.account.errors.name', { max: MAX_NAME_LENGTH });
  return v.mapped(
    v.pipe(
      v.object({
        name: v.pipe(
          v.string(),
          v.trim(),
          v.nonEmpty(nameError),
          v.maxCodePoints(MAX_NAME_LENGTH, nameError),
        ),
        address: v.pipe(
          v.mapped(v.string(), originsOf),
          v.check((origins) => origins.length > 0, t('app.account.errors.address')),
        ),
        token: v.pipe(
          v.mapped(v.string(), (pasted) => pasted.replace(/^\s*Bearer\s/i, '').replace(/\s/g, '')),
          v.check((token) => signsIn || token !== '' || saved !== undefined, t('app.account.errors.token')),
        ),
        headers: headersSchema(t),
      }),
      v.forward(
        v.check(
          ({ address: [first], token }) =>
            signsIn || token !== '' || !saved || !first || first === saved.baseUrl,
          t('app.account.errors.tokenForNewAddress'),
        ),
        ['token'],
      ),
    ),
    ({ name, address, token, headers }) =>
      saved && address[0] === saved.baseUrl
        ? { name, origins: [saved.baseUrl], token: token || saved.token, headers }
        : { name, origins: address, token, headers },
  );
}

function headersSchema(t: Translate): v.Schema<AccountEntry['headers'], string> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue }) => {
      const refuse = (message: string): void => addIssue({ message });
      const lines = dataset.value.split('\n').flatMap((line) => line.trim() || []);
      const pairs = lines.map((line): [string, string] => {
        const [, name = '', value = ''] = HEADER_LINE.exec(line) ?? [];
        if (!name) refuse(t('app.account.errors.headers'));
        if (RESERVED_HEADER.test(name)) refuse(t('app.account.errors.reservedHeader', { name }));
        return [name, value];
      });
      return pairs.length > 0 ? Object.fromEntries(pairs) : undefined;
    }),
  );
}

export function headersText(headers: Record<string, string> = {}): string {
  return Object.entries(headers)
    .map(([name, value]) => `${name}: ${value}`)
    .join('\n');
}

export function isSameAccess(one: Access, other: Access | undefined): boolean {
  return (
    one.baseUrl === other?.baseUrl &&
    one.token === other.token &&
    headersText(one.headers) === headersText(other.headers)
  );
}
