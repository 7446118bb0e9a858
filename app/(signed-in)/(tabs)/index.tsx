import { isStaff } from '@traklin/domain/core/roles';

import { ClientHome } from '@/components/portal/client-home';
import { ProjectsScreen } from '@/components/projects/projects-screen';
import { useCurrentUser } from '@/hooks/use-account';

export default function HomeScreen() {
  return isStaff(useCurrentUser()) ? <ProjectsScreen /> : <ClientHome />;
}
