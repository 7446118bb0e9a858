import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomsSheet } from '@/components/rooms/rooms-sheet';
import { PasteLinkButton } from '@/components/share-import/paste-link-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';

export function ScheduleActions({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const [isEditingRooms, setIsEditingRooms] = useState(false);
  return (
    <Row>
      <Button variant="neutral" label={t('rooms.title')} onPress={() => setIsEditingRooms(true)} />
      <Button
        fill
        icon="add"
        label={t('items.add')}
        onPress={() => router.push(`/items/new?projectId=${projectId}`)}
      />
      <PasteLinkButton projectId={projectId} />
      {isEditingRooms && (
        <RoomsSheet projectId={projectId} onClose={() => setIsEditingRooms(false)} />
      )}
    </Row>
  );
}
