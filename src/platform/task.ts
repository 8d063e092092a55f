import { setTaskFontScale } from './device';

/** What the library's patch adds to every task. */
export interface TaskData {
  screenInfo: { fontScale?: number };
}

const draws = new Set<Promise<unknown>>();

export function holdTasksFor(draw: Promise<unknown>): void {
  draws.add(draw);
  void draw.then(() => draws.delete(draw));
}

/** Android may freeze or kill the process once a task ends, so it lasts until its pictures are drawn. */
export async function runTask({ screenInfo }: TaskData, work: () => Promise<void>): Promise<void> {
  setTaskFontScale(screenInfo.fontScale);
  await work();
  await Promise.all(draws);
}
