import type { ApiClient } from '../services/api/apiClient';
import type { Services } from '../services/services';

/** The third argument of every thunk, and `extra` in listeners and queries. */
export interface ThunkExtra {
  apiClient: ApiClient;
  services: Services;
}
