export type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the tasks of one key in order, and those of different keys concurrently. */
export function createKeyedQueue(): KeyedQueue {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    lastTasks.set(key, result);
    return result;
  };
}
