import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { findServer } from '@/home-assistant/find-server';
import type { Server } from '@/home-assistant/login';
import type { Access } from '@/home-assistant/open-session';
import { statusAfter } from '@/home-assistant/shared-session';
import { accounts, type Account } from '@/storage/accounts';
import { saveAccount } from '../accounts/manage-accounts';
import { testConnection, type TestResult } from '../accounts/test-connection';
import type { Ask } from '../parts/use-question';
import { useTranslate } from '../use-records';
import {
  accountSchema,
  headersText,
  isSameAccess,
  type AccountEntry,
  type AccountFields,
} from './account-form';
import { askAndDelete } from './delete-account';
import { useApproval } from './use-approval';
import { useSignIn, type LoginVisit } from './use-sign-in';

export interface EditedAccount {
  /** Absent for a new account. */
  account?: Account;
  /** Absent also when the token has been lost, as it is in a new browser tab. */
  saved?: Access;
  onClose: () => void;
}

type Step = 'test' | 'save' | 'sign-in' | 'approve' | 'delete';

const TRIED_FIELDS = ['address', 'token', 'headers'] as const;

interface Tested {
  /** The fields as they were tried. */
  typed: string;
  access: Access;
  result: TestResult;
}

interface AccountEditor {
  control: Control<AccountFields, unknown, AccountEntry>;
  /** The last test, for as long as the fields are the ones that it tried. */
  tested?: Tested;
  /** No server was found, or the phone could not store or remove something. It lasts until a field changes. */
  failure: Error | null;
  loginVisit?: LoginVisit;
  running?: Step;
  /** Whether any step has been started, after which the stored status may be out of date. */
  hasRun: boolean;
  run(step: Step): void;
  focus(field: keyof AccountFields): void;
  leave(): void;
}

export function useAccountEditor({ account, saved, onClose }: EditedAccount, ask: Ask): AccountEditor {
  const t = useTranslate();
  const lastStep = useRef<Step>(undefined);
  const { control, handleSubmit, formState, getValues, setValue, setFocus } = useForm<
    AccountFields,
    unknown,
    AccountEntry
  >({
    resolver: (...args) =>
      standardSchemaResolver(accountSchema(t, { saved, signsIn: lastStep.current === 'sign-in' }))(...args),
    defaultValues: {
      name: account?.name ?? t('app.account.defaultName'),
      address: account?.baseUrl ?? '',
      token: '',
      headers: headersText(saved?.headers),
    },
  });
  const { isDirty } = formState;
  const typed = JSON.stringify(useWatch({ control, name: TRIED_FIELDS }));
  const [typedAtFailure, setTypedAtFailure] = useState<string>();
  const [lastTest, setLastTest] = useState<Tested>();
  const tested = lastTest?.typed === typed ? lastTest : undefined;
  const approve = useApproval(account, ask);
  const [getToken, loginVisit] = useSignIn();

  /** Undefined if the owner would rather not send their secrets there. */
  async function locate({ origins, headers }: AccountEntry): Promise<Server | undefined> {
    // The result appears where the keyboard is.
    Keyboard.dismiss();
    const savedValues = saved && origins[0] !== saved.baseUrl ? Object.values(saved.headers ?? {}) : [];
    const question = {
      title: t('app.account.headers.moved.title'),
      text: t('app.account.headers.moved.text', { address: saved?.baseUrl }),
      yes: t('app.account.headers.moved.yes'),
    };
    const movesHeaders = Object.values(headers ?? {}).some((value) => savedValues.includes(value));
    if (movesHeaders && !(await ask(question))) return undefined;
    const baseUrl = await findServer(origins, headers);
    const approvedNetworks = await approve(baseUrl);
    return approvedNetworks && { baseUrl, headers, approvedNetworks };
  }

  async function test(entry: AccountEntry): Promise<Tested | undefined> {
    setLastTest(undefined);
    const server = await locate(entry);
    if (!server) return undefined;
    const access = { ...server, token: entry.token };
    const outcome = { typed, access, result: await testConnection(access) };
    setLastTest(outcome);
    if (account && isSameAccess(access, saved))
      accounts.update(account.id, { lastStatus: statusAfter(outcome.result.error) });
    return outcome;
  }

  async function save(entry: AccountEntry): Promise<void> {
    // A token that was just refused is not sent again, since each refusal counts towards a ban.
    const isSettled = tested && statusAfter(tested.result.error) !== 'unreachable';
    const outcome = isSettled ? tested : await test(entry);
    if (!outcome) return;
    const { error } = outcome.result;
    const question = error && {
      title: t(`app.fault.${error.fault}.title`),
      text: t('app.account.saveAnyway.text'),
      yes: t('app.account.saveAnyway.yes'),
    };
    if (!question || (await ask(question))) await store(entry.name, outcome.access, statusAfter(error));
  }

  async function signIn(entry: AccountEntry): Promise<void> {
    setLastTest(undefined);
    const server = await locate(entry);
    const token = server && (await getToken(server));
    if (!server || !token) return;
    // Should storing fail, the form still holds the new token.
    setValue('token', token, { shouldDirty: true });
    const access = { ...server, token };
    await store(entry.name, access, statusAfter((await testConnection(access)).error));
  }

  async function store(name: string, access: Access, lastStatus: Account['lastStatus']): Promise<void> {
    // An approval of the saved address may have been withdrawn since the test.
    const { approvedNetworks } = (account?.baseUrl === access.baseUrl && accounts.get(account.id)) || access;
    await saveAccount({ name, ...access, approvedNetworks, lastStatus }, account);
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

  const steps: Record<Step, () => Promise<unknown>> = {
    test: handleSubmit(test),
    save: handleSubmit(save),
    'sign-in': handleSubmit(signIn),
    approve: async () => account && approve(account.baseUrl),
    delete: async () => account && (await askAndDelete(account, ask, t)) && onClose(),
  };
  const work = useMutation({
    async mutationFn(step: Step) {
      lastStep.current = step;
      await steps[step]();
    },
    onError: () => setTypedAtFailure(JSON.stringify(getValues(TRIED_FIELDS))),
  });
  return {
    control,
    tested,
    failure: typed === typedAtFailure ? work.error : null,
    loginVisit,
    running: work.isPending ? work.variables : undefined,
    hasRun: !work.isIdle,
    run: (step) => void (work.isPending || work.mutate(step)),
    focus: setFocus,
    leave: () => void leave(),
  };
}
