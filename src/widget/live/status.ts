const followed = new Set<number>();

/** Whether this process hears the widget's changes as they happen. In memory, so it ends with the process. */
export function isLive(widgetId: number): boolean {
  return followed.has(widgetId);
}

export function noteLive(widgetId: number, isFollowed: boolean): void {
  if (isFollowed) followed.add(widgetId);
  else followed.delete(widgetId);
}
