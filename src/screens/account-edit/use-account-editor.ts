import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { travelsInClear } from '@/home-assistant/address';
import { accounts, type Account } from '@/storage/accounts';
import { deleteAccount, saveAccount, widgetsOf } from '../accounts/manage-accounts';
import { statusAfter, testConnection, type Access, type TestResult } from '../accounts/test-connection';
import type { Ask } from '../parts/use-question';
import { useTranslate } from '../use-records';
import { accountSchema, isSameAccess, type AccountEntry, type AccountFields } from './account-form';

export interface EditedAccount {
  /** Absent for a new account. */
  account?: Account;
  /** Absent also when the token has been lost, as it is in a new browser tab. */
  saved?: Access;
  onClose: () => void;
}

type Step = 'test' | 'save' | 'delete';

interface AccountEditor {
  control: Control<AccountFields, unknown, AccountEntry>;
  /** The last test's result, for as long as the address and token are the ones that it tried. */
  result?: TestResult;
  /** The phone could not store or remove something. */
  failure: Error | null;
  running?: Step;
  run(step: Step): void;
  leave(): void;
}

export function useAccountEditor({ account, saved, onClose }: EditedAccount, ask: Ask): AccountEditor {
  const t = useTranslate();
  const schema = accountSchema(t, saved);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: account?.name ?? t('app.account.defaultName'),
      address: account?.baseUrl ?? '',
      token: '',
    },
  });
  const { isDirty } = formState;
  const [address, token] = useWatch({ control, name: ['address', 'token'] });
  const [tested, setTested] = useState<{ address: string; token: string; result: TestResult }>();
  const result = tested?.address === address && tested.token === token ? tested.result : undefined;
  const [approvedUrl, setApprovedUrl] = useState(account?.baseUrl);

  /** Undefined if the owner would rather not send the token in the clear. */
  async function test({ access }: AccountEntry): Promise<TestResult | undefined> {
    // The result appears where the keyboard is.
    Keyboard.dismiss();
    if (travelsInClear(access.baseUrl) && access.baseUrl !== approvedUrl) {
      const agreed = await ask({
        title: t('app.account.plainHttp.title'),
        text: t('app.account.plainHttp.text', { address: access.baseUrl }),
        yes: t('app.account.plainHttp.yes'),
      });
      if (!agreed) return undefined;
      setApprovedUrl(access.baseUrl);
    }
    const outcome = await testConnection(access);
    setTested({ address, token, result: outcome });
    if (account && isSameAccess(access, saved))
      accounts.update(account.id, { lastStatus: statusAfter(outcome) });
    return outcome;
  }

  async function save(entry: AccountEntry): Promise<void> {
    // A token that was just refused is not sent again, since each refusal counts towards a ban.
    const outcome = result ?? (await test(entry));
    if (!outcome) return;
    if ('error' in outcome) {
      const agreed = await ask({
        title: t(`app.fault.${outcome.error.fault}.title`),
        text: t('app.account.saveAnyway.text'),
        yes: t('app.account.saveAnyway.yes'),
      });
      if (!agreed) return;
    }
    await saveAccount({ name: entry.name, ...entry.access, lastStatus: statusAfter(outcome) }, account);
    onClose();
  }

  async function remove(): Promise<void> {
    if (!account) return;
    const count = widgetsOf(account).length;
    const question =
      count > 0
        ? { title: t('app.account.inUse.title'), text: t('app.account.inUse.text', { count }) }
        : {
            title: t('app.account.delete.title', { name: account.name }),
            text: t('app.account.delete.text'),
            yes: t('app.account.delete.yes'),
          };
    if (!(await ask(question))) return;
    await deleteAccount(account);
    onClose();
  }

  async function leave(): Promise<void> {
    const question = {
      title: t('app.account.discard.title'),
      text: t('app.account.discard.text'),
      yes: t('app.account.discard.yes'),
    };
    if (!isDirty || (await ask(question))) onClose();
  }

  const steps = { test: handleSubmit(test), save: handleSubmit(save), delete: remove };
  const work = useMutation({ mutationFn: async (step: Step) => void (await steps[step]()) });
  return {
    control,
    result,
    failure: work.error,
    running: work.isPending ? work.variables : undefined,
    run: (step) => void (work.isPending || work.mutate(step)),
    leave: () => void leave(),
  };
}
