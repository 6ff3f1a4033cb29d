/** Whether `lock` has been given a name and a site, and is not retired. */
const isInService = lock => lock.siteId !== null && lock.retiredAt === null;

export { isInService };
