/** An installed app already has its code and keeps its storage. */
export function useKeptOffline(): void {}
