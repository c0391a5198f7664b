export const photoServices = {};
