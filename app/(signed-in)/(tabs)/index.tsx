import { isStaff } from '@traklin/domain/core/roles';

import { ClientHome } from '@/components/portal/client-home';
import { ProjectsPage } from '@/components/projects/projects-page';
import { useCurrentUser } from '@/hooks/use-account';

export default function HomeScreen() {
  return isStaff(useCurrentUser()) ? <ProjectsPage /> : <ClientHome />;
}
