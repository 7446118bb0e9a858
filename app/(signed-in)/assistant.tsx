import { AssistantPage } from '@/components/assistant/assistant-page';

export default function AssistantScreen() {
  return <AssistantPage />;
}
