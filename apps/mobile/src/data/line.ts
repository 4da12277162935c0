/** Makes a line in which tasks run one at a time. A failure reaches only that task's caller. */
export function createLine() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
