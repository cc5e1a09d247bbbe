export const betaFile = {};
