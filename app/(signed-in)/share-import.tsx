import { isStaff } from '@traklin/domain/core/roles';
import { useLocalSearchParams } from 'expo-router';

import { ClientSharePage } from '@/components/share-import/client-share-page';
import { ImportFlow } from '@/components/share-import/import-flow';
import { useConsumedSharedText } from '@/hooks/share-import/use-shared-text';
import { useCurrentUser } from '@/hooks/use-account';

export default function ShareImportScreen() {
  const user = useCurrentUser();
  const sharedText = useConsumedSharedText();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();

  if (!isStaff(user)) return <ClientSharePage sharedText={sharedText} />;
  return <ImportFlow sharedText={sharedText} originProjectId={projectId} />;
}
