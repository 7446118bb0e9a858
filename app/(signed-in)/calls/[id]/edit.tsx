import type { Call } from '@traklin/domain/calls/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CallFormPage } from '@/components/calls/booking/call-form-page';
import { MissingCallPage } from '@/components/calls/missing-call-page';
import { useUpdateCall } from '@/hooks/calls/use-update-call';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';
import { getCallFields, getCallFormValues, type CallFormValues } from '@/lib/calls/call-form';
import { goBack } from '@/lib/navigation/go-back';

function CallEditor({ call }: { call: Call }) {
  const user = useCurrentUser();
  const { updateCall, clashPrompt } = useUpdateCall();
  const [original] = useState(call);

  async function saveCall(values: CallFormValues) {
    const fields = getCallFields(values, original, user.id);
    const isSaved = await updateCall(original, fields, values.scope);
    if (isSaved) goBack();
    return isSaved;
  }

  return (
    <CallFormPage
      call={call}
      defaultValues={getCallFormValues(original, user.id)}
      clashPrompt={clashPrompt}
      onSubmit={saveCall}
    />
  );
}

export default function EditCallScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const call = useRecord('calls', id);
  return call ? <CallEditor call={call} /> : <MissingCallPage />;
}
