/** A task must not reject. */
type Task = () => Promise<void>;

interface SerialQueue {
  /** A task that is already waiting moves to the end and runs once. Resolves when the queue is empty. */
  enqueueTask: (task: Task) => Promise<void>;
  /** Ignores later tasks, and resolves when the queue is empty. */
  close: () => Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  const waitingTasks = new Set<Task>();
  let activeRun: Promise<void> | undefined;
  let isClosed = false;

  async function runWaitingTasks(): Promise<void> {
    // A Set iterator also visits the entries that are added during the loop.
    for (const runTask of waitingTasks) {
      waitingTasks.delete(runTask);
      await runTask();
    }
    activeRun = undefined;
  }

  return {
    async enqueueTask(task) {
      if (isClosed) return;
      waitingTasks.delete(task);
      waitingTasks.add(task);
      await (activeRun ??= Promise.resolve().then(runWaitingTasks));
    },
    async close() {
      isClosed = true;
      await activeRun;
    },
  };
}
