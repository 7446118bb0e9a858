import { useLocalSearchParams } from 'expo-router';

import { ItemEditor } from '@/components/items/item-editor';

export default function NewItemScreen() {
  const { projectId = '', roomId = '' } = useLocalSearchParams<{
    projectId?: string;
    roomId?: string;
  }>();
  return <ItemEditor prefill={{ projectId, roomId }} />;
}
