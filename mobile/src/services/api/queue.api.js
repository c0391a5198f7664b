import { QUEUES_KEY } from '../query-keys';

export function createQueuesQuery(http) {
  return { queryKey: QUEUES_KEY, queryFn: async () => (await http.get('/queues')).data.queues };
}
