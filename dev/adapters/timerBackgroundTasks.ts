import type { BackgroundTasks } from '@/services/backgroundTasks';

const tasks = new Map<string, () => Promise<void>>();
const timers = new Map<string, ReturnType<typeof setInterval>>();

/** Runs background tasks on a timer, for as long as the tab is open. */
export const timerBackgroundTasks: BackgroundTasks = {
  defineTask: (name, runTask) => void tasks.set(name, runTask),
  async registerTask(name, intervalMinutes) {
    if (timers.has(name)) return;
    const runTask = () => tasks.get(name)?.().catch(console.warn);
    timers.set(name, setInterval(runTask, intervalMinutes * 60_000));
  },
  async unregisterTask(name) {
    clearInterval(timers.get(name));
    timers.delete(name);
  },
};
