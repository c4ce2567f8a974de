export const applyForMe = {} as const;
