import { StudioForm } from '@/components/account/studio-form';

export default function StudioScreen() {
  return <StudioForm />;
}
