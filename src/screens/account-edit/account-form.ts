import { z } from 'zod';
import { originsOf } from '@/home-assistant/address';
import type { Translate } from '@/i18n/translator';
import type { Access } from '../accounts/test-connection';

export const MAX_NAME_LENGTH = 40;

export interface AccountFields {
  name: string;
  address: string;
  token: string;
}

export interface AccountEntry {
  name: string;
  access: Access;
}

/** An empty token keeps the saved one, but only for the address that it was saved for. */
export function accountSchema(t: Translate, saved?: Access): z.ZodType<AccountEntry, AccountFields> {
  const nameError = t('app.account.errors.name', { max: MAX_NAME_LENGTH });
  return z
    .object({
      name: z.string().trim().min(1, nameError).max(MAX_NAME_LENGTH, nameError),
      address: z
        .string()
        .transform((typed) => originsOf(typed)[0])
        .pipe(z.string(t('app.account.errors.address'))),
      token: z
        .string()
        .transform((pasted) => pasted.replace(/^\s*Bearer\s/i, '').replace(/\s/g, ''))
        .refine((token) => token !== '' || saved !== undefined, t('app.account.errors.token')),
    })
    .refine(({ address, token }) => token !== '' || !saved || address === saved.baseUrl, {
      path: ['token'],
      message: t('app.account.errors.tokenForNewAddress'),
    })
    .transform(({ name, address, token }) => {
      const kept = saved?.baseUrl === address ? saved : { token };
      return { name, access: { ...kept, baseUrl: address, token: token || kept.token } };
    });
}

export function isSameAccess(one: Access, other: Access | undefined): boolean {
  return one.baseUrl === other?.baseUrl && one.token === other.token;
}
