import { useLocalSearchParams } from 'expo-router';

import { NewItemEditor } from '@/components/items/new-item-editor';

export default function NewItemScreen() {
  const { projectId, roomId } = useLocalSearchParams<{ projectId?: string; roomId?: string }>();
  return <NewItemEditor projectId={projectId} roomId={roomId} />;
}
