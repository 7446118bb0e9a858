import { Badge } from '@/components/ui/badge';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectTransferQueueCount } from '@/store/invoices/selectors';

export function TransferQueueBadge() {
  return <Badge count={useStoreSelector(selectTransferQueueCount)} />;
}
