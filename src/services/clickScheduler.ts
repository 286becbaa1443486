export type ClickScheduler = object;
