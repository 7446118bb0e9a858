import { ProfileForm } from '@/components/account/profile-form';

export default function ProfileScreen() {
  return <ProfileForm />;
}
