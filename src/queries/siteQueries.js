import { useServerMutation } from './useServerMutation.js';

const useSaveSite = () => useServerMutation('saveSite', 'snapshot');

const useDeleteSite = () => useServerMutation('deleteSite', 'snapshot');

export { useDeleteSite, useSaveSite };
