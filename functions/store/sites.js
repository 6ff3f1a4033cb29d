import { Refusal } from '../refusal.js';
import { readDocument } from './documents.js';

const querySites = ({ organization }) => organization.sites.where('deletedAt', '==', null);

const requireSite = async (context, siteId) => {
  const site = await readDocument(context, context.organization.sites.doc(siteId));
  if (!site || site.deletedAt) {
    throw new Refusal('siteNotFound');
  }
  return site;
};

export { querySites, requireSite };
