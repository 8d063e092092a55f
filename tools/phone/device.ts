import type { PlacedWidget, WidgetPicture } from '@/platform/widget-types';
import type { Clock } from './clock';
import type { Disk } from './disk';
import type { LiveService } from './live-service';

/** The phone's system settings. A test may change them at any time. */
export interface SystemSettings {
  /** BCP 47 tags, the preferred one first. */
  languages: string[];
  timeZone: string;
  hour12: boolean;
  fontScale: number;
  density: number;
  dark: boolean;
  /** As on Samsung's phones in the background: React Native's own timers never fire. */
  withholdsFrames: boolean;
  /** How long Android takes over a picture, by the phone's clock. With 0 it is there at once. */
  drawMs: number;
}

export type SentMessage = { type: string } & Record<string, unknown>;

export interface Connection {
  url: string;
  headers: Record<string, string>;
  sent: SentMessage[];
  receivedBytes: number;
  isOpen: boolean;
}

export interface Network {
  /** With `NONE`, every new connection and request fails. */
  type: 'WIFI' | 'CELLULAR' | 'VPN' | 'NONE';
  ipAddress: string;
  /** Keeps a test from reaching any other machine. */
  loopbackOnly: boolean;
  /** Gives a command's result in the server's place, unless it returns undefined. */
  answer?: (command: SentMessage) => unknown;
}

export interface Drawing extends WidgetPicture {
  widgetId: number;
  /** By the phone's clock. */
  at: number;
}

/** `cover`: only the cover screen is lit, on a phone that does not count that as being awake. */
export type Screen = 'on' | 'off' | 'cover';

/** A task that the app has asked WorkManager for. */
export interface Job {
  widget: PlacedWidget;
  action: string;
  network: string;
}

/** All that lies outside the app's process. The fakes read and write it. */
export interface Device {
  clock: Clock;
  disk: Disk;
  settings: SystemSettings;
  network: Network;
  screen: Screen;
  isAppOpen: boolean;
  service: LiveService;
  enqueue(job: Job): void;
  /** Returns the way to stop listening. */
  onNetworkChanged(listener: () => void): () => void;
  widgets: Map<number, PlacedWidget>;
  drawings: Drawing[];
  connections: Connection[];
  requests: { url: string; headers: Record<string, string> }[];
  /** What the app wrote to its console. */
  log: string[];
  /** Mistakes of the app that Android would swallow. The phone throws them at the test. */
  faults: Error[];
}

/** Why the address cannot be reached, in Android's words. Undefined if it can. */
export function unreachable({ type, loopbackOnly }: Network, url: string): string | undefined {
  const { hostname } = new URL(url);
  const isLoopback = /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
  if (type === 'NONE') return `Failed to connect to ${hostname}`;
  return loopbackOnly && !isLoopback ? `Unable to resolve host "${hostname}"` : undefined;
}
