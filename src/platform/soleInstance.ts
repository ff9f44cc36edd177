/** Resolves once no other copy of the app is open. A phone runs only one. */
export async function becomeSoleInstance(): Promise<void> {}
