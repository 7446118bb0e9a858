import { getSampleId } from './sample-id';

export const SAMPLE_CALL_IDS = {
  current: getSampleId('call', 'current'),
  unanswered: getSampleId('call', 'unanswered'),
  proposed: getSampleId('call', 'proposed'),
  phone: getSampleId('call', 'phone'),
  done: getSampleId('call', 'done'),
  cancelled: getSampleId('call', 'cancelled'),
  weekly: getSampleId('call', 'weekly'),
};
