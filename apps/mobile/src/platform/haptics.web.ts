const still = () => {};

export const haptics = { select: still, success: still, attention: still, failure: still };
