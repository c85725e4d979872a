/** The first of an advisory lock's two keys, which keeps each use apart from the others. */
export const LOCK_CLASS = { migration: 0xaf01, userWrites: 0xaf02 } as const;
