import { sendWatchPayload } from '../../../modules/watch-link';
import { backgroundRefresh } from './background-refresh';
import { notifications } from './notifications';

export const alertServices = {
  notifications,
  backgroundRefresh,
  watch: { sendPayload: sendWatchPayload },
};
