import type { ExportJob } from '@/lib/exports/export-job';
import type { ExportOptions } from '@/lib/exports/options';

export interface OptionProps {
  job: ExportJob;
  onChange: (changes: Partial<ExportOptions>) => void;
}
