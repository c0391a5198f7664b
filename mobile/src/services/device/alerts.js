import { notifications } from './notifications';

export const alertServices = { notifications };
