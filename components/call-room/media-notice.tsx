import { Notice } from '@/components/ui/notice';
import { useMissingInput } from '@/hooks/call-room/use-missing-input';
import type { LocalMedia } from '@/lib/call-room/local-media';

export function MediaNotice({ localMedia }: { localMedia: LocalMedia }) {
  const explanation = useMissingInput(localMedia);
  return explanation && <Notice tone="warning" {...explanation} />;
}
