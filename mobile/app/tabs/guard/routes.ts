export const guardRoutes = {};
