import { providerNames, type PlacedWidget } from '@/platform/widget-types';
import { MINUTE } from '@/time';
import { AppProcess, type Program } from './app-process';
import { Clock } from './clock';
import type { Connection, Device, Drawing, Job, Network, Screen, SystemSettings } from './device';
import { emptyDisk, type Disk } from './disk';
import { LiveService } from './live-service';
import { Standby } from './standby';

export interface PhoneOptions {
  settings?: Partial<SystemSettings>;
  network?: Partial<Network>;
  disk?: Disk;
  /** Where the clock starts; the present by default. */
  now?: Date | number | string;
}

const TASK_LIMIT_MS = 30_000;
const TICK_MS = 5 * MINUTE;
const LIVE_CHANGED = 'LIVE_CHANGED';
/** The rest is ordinary work, or the service's own. */
const EXPEDITED = new Set([
  'WIDGET_ADDED',
  'WIDGET_RESIZED',
  'WIDGET_CLICK',
  'WIDGET_DELETED',
  'WIDGET_SAVED',
]);

/**
 * Android's part: the app's processes, and what starts them. Each event resolves when its tasks have ended
 * or its process has been killed. Events that are not awaited overlap, as they do on a phone.
 */
export class System<App> implements Device {
  readonly clock = new Clock();
  readonly disk: Disk;
  readonly settings: SystemSettings;
  readonly network: Network;
  readonly widgets = new Map<number, PlacedWidget>();
  readonly drawings: Drawing[] = [];
  readonly connections: Connection[] = [];
  readonly requests: Device['requests'] = [];
  readonly log: string[] = [];
  readonly faults: Error[] = [];
  readonly standby = new Standby(this.clock);
  readonly service = new LiveService(this.clock, () => this.sendLiveTask());
  /** The action of every task that has started JavaScript. */
  readonly tasks: string[] = [];
  /** Those that wait for a network, or run. They outlive the process and a reboot. */
  readonly jobs = new Set<Job>();
  screen: Screen = 'on';
  /** Open at first, since a test that calls into `app` stands for a screen of it. */
  isAppOpen = true;
  private process?: AppProcess<App>;
  private tickDueAt: number;
  private isUpdateOwed = false;
  /** Tasks that no event of the test's has started directly. */
  private readonly ownTasks = new Set<Promise<void>>();
  private readonly startedJobs = new WeakSet<Job>();
  private readonly networkListeners = new Set<() => void>();

  constructor(
    private readonly program: Program<App>,
    { settings, network, disk = emptyDisk(), now }: PhoneOptions = {},
  ) {
    this.disk = disk;
    this.settings = {
      languages: ['en-US'],
      timeZone: 'UTC',
      hour12: false,
      fontScale: 1,
      density: 2,
      dark: false,
      withholdsFrames: false,
      drawMs: 0,
      ...settings,
    };
    this.network = { type: 'WIFI', ipAddress: '192.168.1.20', loopbackOnly: true, ...network };
    if (now !== undefined) this.clock.set(now);
    this.tickDueAt = this.clock.steady() + TICK_MS;
  }

  /** The product's modules inside the process, which starts if none is running. */
  get app(): App {
    return this.running().app;
  }

  get components(): string[] {
    return [...this.running().components];
  }

  get pendingTimers(): number {
    return this.process?.timers.count ?? 0;
  }

  openApp(): void {
    this.isAppOpen = true;
    this.process?.resumeTimers();
  }

  /** From now on timers need a task or the service, and only Android's exemptions start the service. */
  closeApp(): void {
    this.isAppOpen = false;
  }

  /** Cuts the process's timers, sockets and writes, and its service. The next event starts a new process. */
  kill(): void {
    this.process?.lifetime.end();
    this.process = undefined;
    this.service.state = 'off';
  }

  /** What Android does some time after it has killed a sticky service. From 14 it sometimes refuses. */
  restartService({ isRefused = false }: { isRefused?: boolean } = {}): Promise<void> {
    this.service.start(!isRefused);
    return this.settled();
  }

  /** Android ends the service and leaves the process, as for an app whose battery use is restricted. */
  stopService(): Promise<void> {
    if (this.service.state === 'running') this.service.become('refused');
    return this.settled();
  }

  /** Call it at the end of a test. */
  close(): void {
    this.kill();
    this.throwFaults();
  }

  /** The five-minute alarm, after so many minutes have passed. Android may run its tasks in turn. */
  async tick(minutes: number = 0, { inTurn = false }: { inTurn?: boolean } = {}): Promise<void> {
    this.clock.advance(minutes * MINUTE);
    this.tickDueAt = this.clock.steady();
    if (!this.standby.admitAlarm() || this.screen === 'off') return;
    this.tickDueAt += TICK_MS;
    this.service.start(false);
    const action = this.isUpdateOwed ? 'WIDGET_UPDATE' : 'WIDGET_TICK';
    this.isUpdateOwed = false;
    if (!inTurn) return this.runForAll(action);
    for (const widget of [...this.widgets.values()]) await this.runTask(widget, action);
  }

  /** A screen that lights up brings the tick that fell due in the dark. */
  async turnScreen(screen: Screen): Promise<void> {
    const before = this.screen;
    this.screen = screen;
    if (this.service.state === 'running' && (before === 'on') !== (screen === 'on')) this.sendLiveTask();
    const isTickDue = before === 'off' && screen !== 'off' && this.clock.steady() >= this.tickDueAt;
    await Promise.all([this.settled(), isTickDue && this.tick()]);
  }

  /** Unlike a change of `network` itself, this breaks the open sockets, tells the app and runs its jobs. */
  changeNetwork(change: Partial<Network>): Promise<void> {
    Object.assign(this.network, change);
    [...this.networkListeners].forEach((listener) => listener());
    this.startJobs();
    return this.settled();
  }

  onNetworkChanged(listener: () => void): () => void {
    this.networkListeners.add(listener);
    return () => this.networkListeners.delete(listener);
  }

  /** Android asks for every picture: each half hour, and whenever it has dropped them. The dark defers that. */
  async systemUpdate(): Promise<void> {
    if (this.screen !== 'off') return this.runForAll('WIDGET_UPDATE');
    this.isUpdateOwed = true;
    this.tickDueAt = this.clock.steady();
  }

  /** A restart of the phone, or an update of the app: the process and the launcher's pictures are gone. */
  async reboot(): Promise<void> {
    this.kill();
    this.drawings.length = 0;
    this.service.start(true);
    await Promise.all([this.systemUpdate(), this.settled()]);
  }

  enqueue(job: Job): void {
    const isLike = ({ widget, network }: Job): boolean =>
      widget.widgetId === job.widget.widgetId && network === job.network;
    if (job.network === 'NOT_REQUIRED' || ![...this.jobs].some(isLike)) this.jobs.add(job);
    this.startJobs();
  }

  /** Resolves when the tasks that the service has sent, and those that the app has asked for, have ended. */
  async settled(): Promise<void> {
    while (this.ownTasks.size > 0) await Promise.all(this.ownTasks);
    this.throwFaults();
  }

  protected async runTask(widget: PlacedWidget, action: string, click?: object): Promise<void> {
    await this.runWidgetTask(widget, action, click);
    this.throwFaults();
  }

  protected throwFaults(): void {
    const [fault] = this.faults.splice(0);
    if (fault) throw fault;
  }

  private async runForAll(action: string): Promise<void> {
    await Promise.all([...this.widgets.values()].map((widget) => this.runTask(widget, action)));
  }

  private startJobs(): void {
    const { type } = this.network;
    const met = ['NOT_REQUIRED', type !== 'NONE' && 'CONNECTED', type === 'WIFI' && 'UNMETERED'];
    for (const job of this.jobs) {
      if (!met.includes(job.network) || this.startedJobs.has(job)) continue;
      this.startedJobs.add(job);
      this.startOwn(() => this.runWidgetTask(job.widget, job.action).finally(() => this.jobs.delete(job)));
    }
  }

  private sendLiveTask(): void {
    const { lifetime } = this.running();
    this.startOwn(async () => {
      if (lifetime.isAlive) await this.runHeadless('RNWidgetLiveTask', LIVE_CHANGED, {});
    });
  }

  /** Never inside the call that asked for it. */
  private startOwn(run: () => Promise<void>): void {
    const task: Promise<void> = Promise.resolve()
      .then(run)
      .catch((error: Error) => void this.faults.push(error))
      .finally(() => this.ownTasks.delete(task));
    this.ownTasks.add(task);
  }

  private async runWidgetTask(
    { surface, ...widget }: PlacedWidget,
    widgetAction: string,
    click?: object,
  ): Promise<void> {
    const wantsHaste = EXPEDITED.has(widgetAction);
    const isExpedited = wantsHaste && this.standby.expeditedMsLeft > 0;
    if (wantsHaste && !isExpedited) this.clock.advance(this.standby.overQuotaDelayMs);
    const startedAt = this.clock.steady();
    const data = { ...widget, widgetName: providerNames[surface], widgetAction, ...click };
    await this.runHeadless('RNWidgetBackgroundTask', widgetAction, data);
    if (isExpedited) this.standby.spendExpedited(Math.min(this.clock.steady() - startedAt, TASK_LIMIT_MS));
  }

  private runHeadless(name: string, action: string, data: object): Promise<void> {
    const process = this.running();
    const task = process.headlessTasks.get(name)?.();
    if (!task) throw new Error(`The app has not registered ${name}.`);
    this.tasks.push(action);
    if (process.runningTasks++ === 0 && !this.isAppOpen) process.resumeTimers();
    return new Promise<void>((resolve, reject) => {
      const limit = setTimeout(
        () => reject(new Error(`${action} outlasted Android's 30 seconds.`)),
        TASK_LIMIT_MS,
      );
      const withdraw = process.lifetime.onEnd(() => {
        clearTimeout(limit);
        resolve();
      });
      task({ ...data, screenInfo: { fontScale: this.settings.fontScale } })
        .finally(() => {
          process.runningTasks--;
          clearTimeout(limit);
          withdraw();
        })
        .then(resolve, reject);
    });
  }

  private running(): AppProcess<App> {
    return (this.process ??= new AppProcess(this, this.program));
  }
}
