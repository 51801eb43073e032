/**
 * Runs async tasks one at a time, so that no read sees half of a write and no two calls share a
 * native date formatter. An urgent task waits only for the running task and earlier urgent ones.
 */
export default function createCallQueue() {
  const urgentTasks = [];
  const backgroundTasks = [];
  let isRunning = false;

  async function runTasks() {
    isRunning = true;
    while (urgentTasks.length > 0 || backgroundTasks.length > 0) {
      const { task, resolve, reject } = urgentTasks.shift() ?? backgroundTasks.shift();
      try {
        resolve(await task());
      } catch (error) {
        reject(error);
      }
    }
    isRunning = false;
  }

  function enqueue(tasks, task) {
    return new Promise((resolve, reject) => {
      tasks.push({ task, resolve, reject });
      if (!isRunning) {
        runTasks();
      }
    });
  }

  return {
    runUrgent: (task) => enqueue(urgentTasks, task),
    runInBackground: (task) => enqueue(backgroundTasks, task),
  };
}
