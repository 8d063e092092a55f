import type { PlacedWidget } from '@/platform/widget-types';
import type { AskTap, CallTap, StepTap } from '@/scene/tap';
import { accounts, type Account } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { redraw } from '../draw';
import { currentLocale, storedHome } from '../environment';
import { noteTouch } from '../place';
import { refreshWidget } from '../refresh';
import { tapIn } from '../tree/tap-views';
import { claim } from './claim';
import { move } from './move';
import { showQuestion, showToast } from './notices';
import { performCall } from './perform-call';
import { OLDEST_TAP_MS } from './reaction-times';
import { claimRun, hasJustArrived } from './settling';
import { afterPress, performStep } from './step';
import { changeTapState, ifCurrent, tapStateOf } from './tap-state';
import { placementOf, verdictOn } from './verdict';

/** Where and when the finger came down. */
interface Touch {
  areaId: string;
  tappedAt: number;
}

/** `data` is that of the tap area. */
export async function handleTap(
  data: Record<string, unknown>,
  config: WidgetConfig,
  widget: PlacedWidget,
  tappedAt: number,
): Promise<void> {
  const account = accounts.get(config.accountId);
  const { t } = currentLocale();
  const tap = tapIn(data);
  if (!tap) return showToast(widget, t('action.outdated'));
  const areaId = String(data.id);
  noteTouch(widget.widgetId);
  if (hasJustArrived(widget.widgetId, areaId, tappedAt)) return redraw(widget);
  // Any tap ends an open question, so that it can be confirmed only once.
  const question = ifCurrent(tapStateOf(widget.widgetId).question, Date.now());
  changeTapState(widget.widgetId, { question: undefined });
  if (!account) return redraw(widget);
  switch (tap.kind) {
    case 'call':
    case 'step':
    case 'ask':
      return act(tap, config, account, widget, { areaId, tappedAt });
    case 'confirm': {
      const isOpen = question?.id === tap.questionId && question.accountId === account.id;
      if (isOpen && question.ask.tap.kind === 'call') {
        changeTapState(widget.widgetId, { confirmedId: question.id });
        return performCall(question.ask.tap, account, widget);
      }
      const isRepeat = tapStateOf(widget.widgetId).confirmedId === tap.questionId;
      return isRepeat ? showTruth(config, widget) : showToast(widget, t('action.lapsed'));
    }
    case 'dismiss':
      changeTapState(widget.widgetId, { toast: undefined });
      return redraw(widget);
    default:
      return move(tap, config, widget);
  }
}

async function act(
  tap: CallTap | StepTap | AskTap,
  config: WidgetConfig,
  account: Account,
  widget: PlacedWidget,
  { areaId, tappedAt }: Touch,
): Promise<void> {
  const settings = tap.kind === 'step' ? afterPress(account.id, tap) : [];
  if (!settings) return redraw(widget);
  if (!claim(widget.widgetId, tap)) return showTruth(config, widget);
  if (Math.abs(Date.now() - tappedAt) > OLDEST_TAP_MS)
    return showToast(widget, currentLocale().t('action.late'));
  if (tap.kind === 'ask') return showQuestion(widget, account.id, tap);
  // Another widget's refresh may have found out, since this picture was drawn, that the tap is risky.
  if (verdictOn(tap, storedHome(account.id), placementOf(config)).rule !== 'act')
    return showToast(widget, currentLocale().t('action.outdated'));
  if (tap.kind === 'call' && !claimRun(widget.widgetId, areaId, tap, tappedAt)) return redraw(widget);
  return tap.kind === 'step'
    ? performStep(tap, settings, account, widget)
    : performCall(tap, account, widget);
}

/** For a tap that has been handled before, by a task that may not have lived to hear the outcome. */
function showTruth(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  redraw(widget);
  return refreshWidget(config, widget);
}
