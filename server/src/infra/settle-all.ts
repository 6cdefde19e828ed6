/** Like `Promise.all`, but it fails only once nothing is running, so a clean-up misses nothing. */
export async function settleAll<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
