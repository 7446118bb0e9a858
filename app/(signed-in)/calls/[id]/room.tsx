import { useLocalSearchParams } from 'expo-router';

import { CallRoom } from '@/components/call-room/call-room';
import { MissingCallPage } from '@/components/calls/missing-call-page';
import { useRecord } from '@/hooks/use-records';

export default function CallRoomScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const call = useRecord('calls', id);
  return call ? <CallRoom key={call.id} call={call} /> : <MissingCallPage />;
}
