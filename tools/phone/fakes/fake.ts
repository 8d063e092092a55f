import type { AppProcess } from '../app-process';

/** Makes one process's copy of a native module's exports, or of some globals. */
export type Fake = (process: AppProcess<unknown>) => Record<string, unknown>;
