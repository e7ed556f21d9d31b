import { createStore } from 'zustand/vanilla';

/** For each server's address, the time until which nothing is sent to it, as its last failure asked. */
export const createServerPauses = () => createStore<Record<string, number>>(() => ({}));

export type ServerPauses = ReturnType<typeof createServerPauses>;
