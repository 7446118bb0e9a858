import type { Feature } from '../feature';
import { sendMailJob } from './send-mail';

export const mailFeature: Feature = { jobs: [sendMailJob] };
