/** Like `Promise.all`, but rejects only after every promise has settled. */
export async function waitForAll(promises: readonly Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
